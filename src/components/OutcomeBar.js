import { View } from "react-native";
import { OUTCOMES } from "../domain/outcomes";
import { OUTCOME_STYLES, TONE_CLASSES } from "../theme/tokens";
import { mergeClasses } from "../utils/mergeClasses";

/** A bar with one segment for each outcome. It is decorative: the counts must also appear as text. */
export function OutcomeBar({ outcomeCounts }) {
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-border">
      {OUTCOMES.filter((outcome) => outcomeCounts[outcome] > 0).map((outcome) => (
        <View
          key={outcome}
          className={mergeClasses(
            "min-w-1.5",
            outcome !== "pending" && TONE_CLASSES[OUTCOME_STYLES[outcome].tone].mark,
          )}
          style={{ flex: outcomeCounts[outcome] }}
        />
      ))}
    </View>
  );
}
