import { View } from "react-native";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useSensorStore } from "../../../state/AppContext";
import { hasFreshReadings } from "../../../state/runner/sensorInput";
import { CountdownRing } from "../CountdownRing";
import { InputModeControl } from "../panel/InputModeControl";
import { StepButton } from "../panel/StepButton";
import { StepText } from "../panel/StepText";
import { useRunnerActions, useRunnerStore } from "../RunnerContext";
import { StepLayout } from "../StepLayout";
import { ChannelChoice } from "./ChannelChoice";
import { LiveReading } from "./LiveReading";
import { LiveRun } from "./LiveRun";
import { ConnectionNotice } from "./SensorNotices";
import { SensorProblem } from "./SensorProblem";
import { SensorProblemButton } from "./SensorProblemButton";
import { useSensorInput } from "./useSensorInput";

function SensorActionButton({ step, sensorInput }) {
  const { t } = useLocalizer();
  const { zeroSensor, captureReading, startSensorRun } = useRunnerActions();
  const isReady = useSensorStore((state) => hasFreshReadings(sensorInput, state.readings));
  const { problem } = sensorInput;
  const buttonPropsByKind = {
    checkbox: { icon: "locate", label: t("runner:sensor.zero"), onPress: zeroSensor },
    live_value: { trailingIcon: "arrow-forward", label: t("common:actions.next"), onPress: captureReading },
    timed_log: { icon: "play", label: t("runner:run.start"), onPress: startSensorRun },
  };

  if (problem && problem.kind !== "channelChoice") {
    return <SensorProblemButton problem={problem} />;
  }
  return <StepButton disabled={!isReady} {...buttonPropsByKind[step.kind]} />;
}

function SensorValue({ step, sensorInput: { bindings, problem } }) {
  if (problem) {
    return <SensorProblem problem={problem} />;
  }
  if (step.kind === "timed_log") {
    return <LiveRun step={step} bindings={bindings} />;
  }
  return (
    <View className="grow justify-center">
      <LiveReading step={step} binding={bindings[0]} />
    </View>
  );
}

/** A step that shows the live value: zeroing, a single reading, or a timed run before its start. */
export function SensorValueStep() {
  const step = useRunnerStore((state) => state.step);
  const sensorInput = useSensorInput(step);
  const ambiguousBindings = sensorInput.bindings.filter(({ candidates }) => candidates.length > 1);
  const controls = (
    <>
      <StepText />
      <InputModeControl />
      {ambiguousBindings.map((binding) => (
        <ChannelChoice key={binding.channel.id} binding={binding} />
      ))}
    </>
  );

  return (
    <StepLayout
      accessory={step.kind === "timed_log" && <CountdownRing remainingSec={step.durationSec} />}
      controls={controls}
      actions={<SensorActionButton step={step} sensorInput={sensorInput} />}
    >
      <ConnectionNotice />
      <SensorValue step={step} sensorInput={sensorInput} />
    </StepLayout>
  );
}
