import { useNavigation } from "@react-navigation/native";
import { useLocalizer } from "../../../locales/useLocalizer";
import { canRepeatZeroing } from "../../../state/runner/runnerSelectors";
import { StepButton } from "../panel/StepButton";
import { useRunnerActions, useRunnerStore } from "../RunnerContext";

/** The main action that resolves `problem`. */
export function SensorProblemButton({ problem: { kind, channel } }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { chooseInputMode, repeatZeroing } = useRunnerActions();
  const canZero = useRunnerStore((state) => kind === "notZeroed" && canRepeatZeroing(state, channel));

  if (kind === "noDevice") {
    const openSensorScreen = () => navigation.navigate("Sensor", { returnOnConnect: true });
    return <StepButton icon="bluetooth" label={t("runner:problem.connect")} onPress={openSensorScreen} />;
  }
  if (canZero) {
    return (
      <StepButton icon="locate" label={t("runner:problem.repeatZeroing")} onPress={() => repeatZeroing(channel)} />
    );
  }
  return <StepButton icon="keypad" label={t("runner:problem.typeInstead")} onPress={() => chooseInputMode("manual")} />;
}
