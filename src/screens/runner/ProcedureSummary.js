import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/IconTile";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeLimits, describeReference } from "../../procedures/describeEvaluation";
import { hasInterimResult } from "../../state/runner/runnerSelectors";
import { mergeClasses } from "../../utils/mergeClasses";
import { useRunnerStore } from "./RunnerContext";
import { useQuantityStyle } from "./useQuantityStyle";
import { useRunnerLayout } from "./useRunnerLayout";

/** The procedure with its limits, in place of a reading. */
export function ProcedureSummary() {
  const localizer = useLocalizer();
  const { isShort } = useRunnerLayout();
  const quantityStyle = useQuantityStyle();
  const jobPoint = useRunnerStore((state) => state.jobPoint);
  const parameters = useRunnerStore((state) => (state.attempt ?? state.jobPoint).parameters);
  const isResultShown = useRunnerStore(hasInterimResult);
  const reference = describeReference(jobPoint.template, localizer);

  if (isShort && isResultShown) {
    return null;
  }
  return (
    <View className={mergeClasses("grow items-center justify-center", isShort ? "gap-2" : "gap-4 py-2")}>
      {!isShort && <IconTile {...quantityStyle} size={88} />}
      <View className="gap-0.5 self-stretch">
        <AppText variant={isShort ? "section" : "heading"} className="text-center">
          {localizer.localizeText(jobPoint.template.title)}
        </AppText>
        {reference ? (
          <AppText variant="caption" className="text-center">
            {reference}
          </AppText>
        ) : null}
      </View>
      <View className="flex-row flex-wrap justify-center gap-1.5 self-stretch">
        {describeLimits({ ...jobPoint, parameters }, localizer).map((limitText) => (
          <View key={limitText} className="max-w-full rounded-control bg-primary/10 px-3 py-1.5">
            <AppText variant="label" className="text-center">
              {limitText}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
