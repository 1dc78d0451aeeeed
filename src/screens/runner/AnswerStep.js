import { View } from "react-native";
import { useLocalizer } from "../../locales/useLocalizer";
import { getInputMode } from "../../state/runner/runnerSelectors";
import { InputModeControl } from "./panel/InputModeControl";
import { StepButton } from "./panel/StepButton";
import { StepText } from "./panel/StepText";
import { ProcedureSummary } from "./ProcedureSummary";
import { useRunnerActions, useRunnerStore } from "./RunnerContext";
import { LiveReading } from "./sensor/LiveReading";
import { useSensorInput } from "./sensor/useSensorInput";
import { StepLayout } from "./StepLayout";

function AnswerButtons() {
  const { t } = useLocalizer();
  const step = useRunnerStore((state) => state.step);
  const { answerStep } = useRunnerActions();

  if (step.kind === "instruction") {
    return (
      <StepButton label={t("common:actions.next")} trailingIcon="arrow-forward" onPress={() => answerStep(true)} />
    );
  }
  if (step.expectedAnswer === undefined) {
    return <StepButton label={t("runner:step.confirm")} icon="checkmark-circle" onPress={() => answerStep(true)} />;
  }
  // Both answers look alike, so that the layout does not suggest the one that passes.
  return (
    <>
      <StepButton variant="inverse" label={t("runner:step.no")} onPress={() => answerStep(false)} />
      <StepButton variant="inverse" label={t("runner:step.yes")} onPress={() => answerStep(true)} />
    </>
  );
}

/** Returns the sensor run that the current instruction prepares, as pumping up prepares a pressure hold, or null. */
function getPreparedStep(state) {
  const nextStep = state.procedure.steps[state.stepIndex + 1];
  const isPreparing = state.step.kind === "instruction" && nextStep?.kind === "timed_log";
  return isPreparing && getInputMode(state) === "sensor" ? nextStep : null;
}

function ReadingPreview({ step }) {
  const { bindings, problem } = useSensorInput(step);

  if (problem) {
    return <ProcedureSummary />;
  }
  return (
    <View className="grow justify-center">
      <LiveReading step={step} binding={bindings[0]} />
    </View>
  );
}

/** An instruction, a preparation to confirm, or a yes/no inspection. */
export function AnswerStep() {
  const preparedStep = useRunnerStore(getPreparedStep);
  const controls = (
    <>
      <StepText />
      <InputModeControl />
    </>
  );

  return (
    <StepLayout controls={controls} actions={<AnswerButtons />}>
      {preparedStep ? <ReadingPreview step={preparedStep} /> : <ProcedureSummary />}
    </StepLayout>
  );
}
