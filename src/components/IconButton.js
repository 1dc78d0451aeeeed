import { mergeClasses } from "../utils/mergeClasses";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

export function IconButton({ icon, label, tone, isBusy = false, className, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={mergeClasses("h-12 w-12 items-center justify-center rounded-full bg-surface", className)}
      {...touchableProps}
    >
      {isBusy ? <Spinner /> : <Icon name={icon} size={22} tone={tone} />}
    </Touchable>
  );
}
