import { Dialog } from "../../../components/dialogs/Dialog";
import { joinParts } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";
import { ActionOption } from "./ActionOption";
import { useRecorderStore, useRunnerActions } from "../RunnerContext";

const ICONS = { lost: "bluetooth", interrupted: "pause-circle" };

/** The choice for a run with the status "lost" or "interrupted". */
export function InterruptionDialog() {
  const { t, formatDuration } = useLocalizer();
  const status = useRecorderStore((state) => state.status);
  const savedSampleCount = useRecorderStore((state) => (state.isFlushFailing ? 0 : state.sampleCount));
  const durationMs = useRecorderStore((state) => state.interruptedDurationMs);
  const { resumeSensorRun, stopSensorRun } = useRunnerActions();
  const sentences = [
    t(`runner:interruption.${status}.message`, { duration: formatDuration(durationMs / 1000) }),
    savedSampleCount > 0 && t("runner:interruption.saved", { count: savedSampleCount }),
  ];

  return (
    <Dialog
      icon={ICONS[status]}
      tone="warning"
      title={t(`runner:interruption.${status}.title`)}
      message={joinParts(sentences, " ")}
    >
      <ActionOption icon="refresh" textKey="interruption.resume" onPress={resumeSensorRun} />
      <ActionOption icon="save" textKey="interruption.keep" onPress={stopSensorRun} />
    </Dialog>
  );
}
