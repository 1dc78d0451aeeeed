import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { mergeClasses } from "../../utils/mergeClasses";
import { MISSING_VALUE_TEXT } from "./ReadingDisplay";

/** One of several values of a step. Selecting it makes it the large reading. It has an outline while `isBusy`. */
export function ValueTab({ label, valueText, unit, isSelected, isBusy = false, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={mergeClasses(
        "min-h-12 min-w-[72px] shrink grow justify-center rounded-control border px-2",
        isSelected ? "border-primary bg-primary/15" : "border-transparent bg-primary/10",
        isBusy && "border-accent",
      )}
      {...touchableProps}
    >
      <AppText variant="small" tone="secondary" numberOfLines={1}>
        {label}
      </AppText>
      <AppText variant="strong" isTabular numberOfLines={1}>{`${valueText || MISSING_VALUE_TEXT} ${unit}`}</AppText>
    </Touchable>
  );
}
