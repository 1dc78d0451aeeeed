import { SegmentedControl } from "../../../components/SegmentedControl";
import { useLocalizer } from "../../../locales/useLocalizer";
import { acceptsSensor, getInputMode, isRunOpen } from "../../../state/runner/runnerSelectors";
import { useRunnerActions, useRunnerStore } from "../RunnerContext";

const INPUT_MODES = ["sensor", "manual"];

/** "Sensor" or "Type in", on every step that accepts a sensor, until its run starts. */
export function InputModeControl() {
  const { t } = useLocalizer();
  const isAvailable = useRunnerStore((state) => acceptsSensor(state) && !isRunOpen(state));
  const { requestInputMode } = useRunnerActions();
  const inputMode = useRunnerStore((state) => state.requestedInputMode ?? getInputMode(state));
  const options = INPUT_MODES.map((value) => ({ value, label: t(`runner:inputMode.${value}`) }));

  return (
    isAvailable && (
      <SegmentedControl
        label={t("runner:inputMode.label")}
        options={options}
        value={inputMode}
        onChange={requestInputMode}
      />
    )
  );
}
