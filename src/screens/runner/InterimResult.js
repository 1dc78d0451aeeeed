import { View } from "react-native";
import { HintStrip } from "../../components/HintStrip";
import { getOutcome } from "../../domain/outcomes";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeEvaluation } from "../../procedures/describeEvaluation";
import { canEndAsFailed, hasInterimResult } from "../../state/runner/runnerSelectors";
import { OUTCOME_STYLES } from "../../theme/tokens";
import { useRunnerActions, useRunnerStore } from "./RunnerContext";
import { StepButton } from "./panel/StepButton";

export function InterimResult() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const evaluation = useRunnerStore((state) => state.evaluation);
  const isVisible = useRunnerStore(hasInterimResult);
  const canEnd = useRunnerStore(canEndAsFailed);
  const { endAsFailed } = useRunnerActions();

  if (!isVisible) {
    return null;
  }
  const outcome = getOutcome({ status: "done", ...evaluation });
  return (
    <View className="gap-2">
      <HintStrip
        {...OUTCOME_STYLES[outcome]}
        text={t("runner:interimResult.title", { outcome: t(`common:outcome.${outcome}`) })}
        detail={describeEvaluation(evaluation, localizer).summary}
      />
      {canEnd && (
        <View className="flex-row">
          <StepButton
            variant="danger"
            isCompact
            icon="flag"
            label={t("runner:interimResult.endAsFailed")}
            onPress={endAsFailed}
          />
        </View>
      )}
    </View>
  );
}
