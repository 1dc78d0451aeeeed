import { useLocalizer } from "../../../locales/useLocalizer";
import { StepButton } from "./StepButton";

export function StopButton({ onPress }) {
  const { t } = useLocalizer();
  return <StepButton variant="inverse" icon="stop" label={t("runner:run.stop")} onPress={onPress} />;
}
