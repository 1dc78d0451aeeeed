import { useEffect } from "react";
import { useSensorStore } from "../../state/AppContext";
import { acceptsSensor, getActiveReading, getInputMode, isSensorRunOpen } from "../../state/runner/runnerSelectors";
import { AnswerStep } from "./AnswerStep";
import { ManualCountdownStep } from "./manual/ManualCountdownStep";
import { ManualValueStep } from "./manual/ManualValueStep";
import { useRunnerStore } from "./RunnerContext";
import { SensorRunStep } from "./sensor/SensorRunStep";
import { SensorValueStep } from "./sensor/SensorValueStep";

const STEP_VIEWS = {
  answer: AnswerStep,
  sensorValue: SensorValueStep,
  sensorRun: SensorRunStep,
  manualValue: ManualValueStep,
  manualCountdown: ManualCountdownStep,
};

function getViewName(state) {
  if (acceptsSensor(state) && getInputMode(state) === "sensor") {
    // Start stays on screen, with its spinner, until the first write of the run has completed.
    return isSensorRunOpen(state) && state.recorderStatus !== "starting" ? "sensorRun" : "sensorValue";
  }
  if (state.step.channels.length === 0) {
    return "answer";
  }
  return getActiveReading(state) ? "manualValue" : "manualCountdown";
}

export function CurrentStep() {
  const StepView = STEP_VIEWS[useRunnerStore(getViewName)];
  const isSensorStep = useRunnerStore(acceptsSensor);
  const reconnectLastDevice = useSensorStore((state) => state.reconnectLastDevice);

  useEffect(() => {
    if (isSensorStep) {
      reconnectLastDevice();
    }
  }, [isSensorStep, reconnectLastDevice]);

  return <StepView />;
}
