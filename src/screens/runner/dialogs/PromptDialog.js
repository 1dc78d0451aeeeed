import { Dialog } from "../../../components/dialogs/Dialog";
import { BYTES_PER_MEGABYTE } from "../../../domain/storageSpace";
import { useLocalizer } from "../../../locales/useLocalizer";
import { describeStartPressure } from "../../../procedures/describeStep";
import { getStabilisationStepIndex } from "../../../procedures/stepFlow";
import { getInputMode } from "../../../state/runner/runnerSelectors";
import { useRunnerActions, useRunnerStore } from "../RunnerContext";
import { ActionOption } from "./ActionOption";

const PROMPT_CONTENTS = {
  lowStorage: {
    icon: "server",
    describePrompt: ({ freeByteCount }, { t }) =>
      t("runner:prompt.lowStorage.message", { megabyteCount: Math.floor(freeByteCount / BYTES_PER_MEGABYTE) }),
  },
  zeroDrift: {
    icon: "locate",
    describePrompt: ({ value, channel }, { t, formatMeasurement }) =>
      t("runner:prompt.zeroDrift.message", { value: formatMeasurement(value, channel) }),
  },
  startPressure: {
    icon: "speedometer",
    describePrompt: ({ violation }, localizer) => describeStartPressure(violation, localizer),
  },
  unverifiedTime: {
    icon: "pause-circle",
    describePrompt: ({ elapsedMs }, { t, formatDuration }) =>
      t("runner:prompt.unverifiedTime.message", { duration: formatDuration(elapsedMs / 1000) }),
  },
  earlyStop: { icon: "stop-circle", describePrompt: (prompt, { t }) => t("runner:prompt.earlyStop.message") },
};

/** A warning that interrupted an action, with the choice to withdraw the action or to proceed with it. */
export function PromptDialog({ prompt }) {
  const localizer = useLocalizer();
  const { acceptPrompt, dismissPrompt, repeatStabilisation } = useRunnerActions();
  const inputMode = useRunnerStore(getInputMode);
  const canStabilise = useRunnerStore(
    ({ procedure, stepIndex }) =>
      prompt.kind === "startPressure" && getStabilisationStepIndex(procedure, stepIndex) !== null,
  );
  const { icon, describePrompt } = PROMPT_CONTENTS[prompt.kind];
  const textKey = `prompt.${prompt.kind}`;

  return (
    <Dialog
      icon={icon}
      tone="warning"
      title={localizer.t(`runner:${textKey}.title`)}
      message={describePrompt(prompt, localizer)}
      onDismiss={dismissPrompt}
    >
      {canStabilise ? (
        <ActionOption icon="refresh" textKey={`${textKey}.stabilise`} onPress={repeatStabilisation} />
      ) : (
        <ActionOption icon="arrow-undo" textKey={`${textKey}.dismiss`} onPress={dismissPrompt} />
      )}
      {canStabilise && inputMode === "manual" && (
        <ActionOption icon="keypad" textKey={`${textKey}.correct`} onPress={dismissPrompt} />
      )}
      <ActionOption icon="warning" tone="warning" textKey={`${textKey}.accept`} onPress={acceptPrompt} />
    </Dialog>
  );
}
