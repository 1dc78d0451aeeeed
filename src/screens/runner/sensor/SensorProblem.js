import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconTile } from "../../../components/IconTile";
import { useLocalizer } from "../../../locales/useLocalizer";
import { getMaxSensorIntervalMs } from "../../../procedures/stepLimits";
import { describeMismatch } from "../../../recording/matchChannels";
import { useSensorStore } from "../../../state/AppContext";
import { canRepeatZeroing } from "../../../state/runner/runnerSelectors";
import { useRunnerStore } from "../RunnerContext";
import { useRunnerLayout } from "../useRunnerLayout";

const PROBLEM_STYLES = {
  noDevice: { icon: "bluetooth", tone: "accent" },
  connecting: { icon: "bluetooth", tone: "accent" },
  channelChoice: { icon: "git-branch", tone: "accent" },
  mismatch: { icon: "alert-circle", tone: "warning" },
  notZeroed: { icon: "locate", tone: "warning" },
};

function describeProblem(state, { kind, channel }, localizer) {
  if (kind === "mismatch") {
    const maxIntervalMs = getMaxSensorIntervalMs(state.procedure, state.step.id);
    return describeMismatch(channel, state.device, { maxIntervalMs }, localizer);
  }
  if (kind === "notZeroed" && !canRepeatZeroing(state, channel)) {
    return localizer.t("runner:problem.notZeroed.fixedMessage");
  }
  return localizer.t(`runner:problem.${kind}.message`, { label: channel && localizer.localizeText(channel.label) });
}

/** Explains a `problem` of resolveSensorInput, in place of the reading. */
export function SensorProblem({ problem }) {
  const localizer = useLocalizer();
  const { isShort } = useRunnerLayout();
  const isConnecting = useSensorStore((state) => state.connectionStatus === "connecting");
  const kind = isConnecting ? "connecting" : problem.kind;
  const message = useRunnerStore((state) => describeProblem(state, { ...problem, kind }, localizer));

  return (
    <View className="grow items-center justify-center gap-2 px-2">
      {!isShort && <IconTile {...PROBLEM_STYLES[kind]} size={72} />}
      <AppText role="heading" variant={isShort ? "section" : "heading"} className="text-center">
        {localizer.t(`runner:problem.${kind}.title`)}
      </AppText>
      <AppText tone="secondary" className="w-full max-w-sm text-center">
        {message}
      </AppText>
    </View>
  );
}
