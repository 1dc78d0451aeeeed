import { mergeClasses } from "../utils/mergeClasses";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, label, tone, className, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses("h-12 w-12 items-center justify-center rounded-full bg-surface", className)}
      {...touchableProps}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}
