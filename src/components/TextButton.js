import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Spinner } from "./Spinner";
import { Touchable } from "./Touchable";

export function TextButton({ label, tone = "accent", isBusy = false, className, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={mergeClasses("min-h-12 min-w-12 items-end justify-center", className)}
      {...touchableProps}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        <AppText variant="strong" tone={tone}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
