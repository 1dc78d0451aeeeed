import { useKeepAwake } from "expo-keep-awake";
import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RadialGlow } from "../../components/RadialGlow";
import { getJob } from "../../database/jobs";
import { hasRunEnded, isRunOpen, needsParameters } from "../../state/runner/runnerSelectors";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { CurrentStep } from "./CurrentStep";
import { ParametersForm } from "./ParametersForm";
import { JobContext, PointActionsContext, useRunnerStore } from "./RunnerContext";
import { useConditionHaptic } from "./useConditionHaptic";
import { usePointActions } from "./usePointActions";
import { useQuantityStyle } from "./useQuantityStyle";
import { useRunnerExit } from "./useRunnerExit";
import { useRunnerLayout } from "./useRunnerLayout";

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const MeasuringSurface = memo(function MeasuringSurface() {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useRunnerLayout();
  const { color } = useQuantityStyle();
  const stepIndex = useRunnerStore((state) => state.stepIndex);

  return (
    <View className="flex-1">
      <RadialGlow
        color={color}
        opacity={0.32}
        centerX={isLandscape ? 30 : 50}
        centerY={22}
        radius={isLandscape ? 60 : 75}
      />
      <View className="flex-1" style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
        <CurrentStep key={stepIndex} />
      </View>
    </View>
  );
});

export function RunnerView() {
  const isAskingParameters = useRunnerStore(needsParameters);
  const hasOpenRun = useRunnerStore(isRunOpen);
  const initialJob = useRunnerStore((state) => state.initialJob);
  const { data: job = initialJob } = useDatabaseQuery(getJob, [initialJob.id]);
  const pointActions = usePointActions(useRunnerExit());
  useConditionHaptic(hasRunEnded, "success");

  return (
    <PointActionsContext value={pointActions}>
      {hasOpenRun && <WakeLock />}
      <JobContext value={job}>{isAskingParameters ? <ParametersForm /> : <MeasuringSurface />}</JobContext>
    </PointActionsContext>
  );
}
