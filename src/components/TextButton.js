import { mergeClasses } from "../utils/mergeClasses";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function TextButton({ label, tone = "accent", className, ...touchableProps }) {
  return (
    <Touchable className={mergeClasses("min-h-12 min-w-12 items-end justify-center", className)} {...touchableProps}>
      <AppText variant="strong" tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}
