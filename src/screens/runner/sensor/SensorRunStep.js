import { useLocalizer } from "../../../locales/useLocalizer";
import { CountdownRing } from "../CountdownRing";
import { StepButton } from "../panel/StepButton";
import { StepText } from "../panel/StepText";
import { StopButton } from "../panel/StopButton";
import { useRecorderStore, useRunnerActions, useRunnerStore } from "../RunnerContext";
import { StepLayout } from "../StepLayout";
import { LiveRun } from "./LiveRun";
import { RunNotices } from "./SensorNotices";
import { useSensorInput } from "./useSensorInput";

function RunCountdown() {
  return <CountdownRing remainingSec={useRecorderStore((state) => state.remainingSec)} />;
}

function RunButton() {
  const { t } = useLocalizer();
  const status = useRunnerStore((state) => state.recorderStatus);
  const { requestSensorStop, stopSensorRun, completeSensorRun } = useRunnerActions();

  if (status === "saveFailed") {
    return <StepButton icon="refresh" label={t("common:actions.retry")} onPress={stopSensorRun} />;
  }
  // A finished run advances to the next step automatically, unless that write failed or the app was killed first.
  if (status === "finished") {
    return <StepButton trailingIcon="arrow-forward" label={t("common:actions.next")} onPress={completeSensorRun} />;
  }
  return <StopButton onPress={requestSensorStop} />;
}

/** A timed run that logs the sensor. */
export function SensorRunStep() {
  const step = useRunnerStore((state) => state.step);
  const deviceId = useRunnerStore((state) => state.device?.id);
  const hasRunDevice = useRecorderStore((state) => state.device === null || state.device.id === deviceId);
  const { bindings, problem } = useSensorInput(step);
  // Another device's readings are not logged, so they are not shown either.
  const runBindings = hasRunDevice && !problem ? bindings : step.channels.map((channel) => ({ channel }));

  return (
    <StepLayout accessory={<RunCountdown />} actions={<RunButton />}>
      <RunNotices hasRunDevice={hasRunDevice} />
      <LiveRun step={step} bindings={runBindings} hasChart />
      {/* Other runs show their instruction before Start. */}
      {step.autoStart && <StepText variant="caption" className="py-1 text-center" />}
    </StepLayout>
  );
}
