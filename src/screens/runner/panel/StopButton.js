import { useTranslation } from "react-i18next";
import { StepButton } from "./StepButton";

export function StopButton({ onPress }) {
  const { t } = useTranslation("runner");
  return <StepButton variant="inverse" icon="stop" label={t("run.stop")} onPress={onPress} />;
}
