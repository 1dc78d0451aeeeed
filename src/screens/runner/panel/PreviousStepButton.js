import { IconButton } from "../../../components/IconButton";
import { useLocalizer } from "../../../locales/useLocalizer";
import { canGoBack } from "../../../state/runner/runnerSelectors";
import { useBusyProps } from "../../../state/useBusyProps";
import { useRunnerActions, useRunnerStore } from "../RunnerContext";

export function PreviousStepButton() {
  const { t } = useLocalizer();
  const isAvailable = useRunnerStore(canGoBack);
  const busyProps = useBusyProps(useRunnerActions().goBack);

  if (!isAvailable) {
    return null;
  }
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={t("runner:step.previous")}
      className="h-14 w-14 rounded-control bg-primary/10"
      {...busyProps}
    />
  );
}
