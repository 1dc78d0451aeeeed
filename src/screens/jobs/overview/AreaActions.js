import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useDialogs } from "../../../components/dialogs/useDialogs";
import { Icon } from "../../../components/Icon";
import { Spinner } from "../../../components/Spinner";
import { Touchable } from "../../../components/Touchable";
import { restoreSkippedJobPoints, skipJobPoints } from "../../../database/jobPointSkipping";
import { getIdsWithStatus } from "../../../domain/jobAreas";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useDatabaseMutation } from "../../../state/useAction";
import { createAreaScope } from "../createAreaScope";
import { SkipDialog } from "../SkipDialog";
import { useAddPointHere } from "../useAddPointHere";

function AreaActionButton({ icon, tone = "accent", label, isBusy = false, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className="min-h-16 min-w-[30%] flex-1 items-center justify-center gap-1 rounded-control bg-surface p-1"
      onPress={onPress}
    >
      {isBusy ? <Spinner tone={tone} /> : <Icon name={icon} size={22} tone={tone} />}
      <AppText variant="label" maxFontSizeMultiplier={1.15} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The actions on a whole unit or room. `onDone` is called once one of them has changed the job. */
export function AreaActions({ jobId, area, onDone }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openDialog } = useDialogs();
  const addPointHere = useAddPointHere();
  const skipMutation = useDatabaseMutation(skipJobPoints, { onSuccess: onDone });
  const restoreMutation = useDatabaseMutation(restoreSkippedJobPoints, { onSuccess: onDone });
  const pendingIds = getIdsWithStatus(area.jobPoints, "pending");
  const skippedIds = getIdsWithStatus(area.jobPoints, "skipped");
  const noAccessReason = t("jobs:skip.reasons.noAccess");

  async function skipWithReason() {
    if (await openDialog(SkipDialog, { scopes: [createAreaScope(area, localizer)] })) {
      onDone();
    }
  }

  async function addPoint() {
    if (await addPointHere({ jobId, locationPath: area.locationPath, templateId: area.jobPoints[0].templateId })) {
      onDone();
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {pendingIds.length > 0 && (
        <>
          <AreaActionButton
            icon="lock-closed"
            tone="warning"
            label={noAccessReason}
            isBusy={skipMutation.isRunning}
            onPress={() => skipMutation.run(pendingIds, noAccessReason)}
          />
          <AreaActionButton
            icon="play-skip-forward"
            tone="warning"
            label={t("jobs:area.skip")}
            onPress={skipWithReason}
          />
        </>
      )}
      {skippedIds.length > 0 && (
        <AreaActionButton
          icon="arrow-undo"
          label={t("jobs:area.restore")}
          isBusy={restoreMutation.isRunning}
          onPress={() => restoreMutation.run(skippedIds)}
        />
      )}
      <AreaActionButton icon="add-circle" label={t("jobs:area.add")} onPress={addPoint} />
    </View>
  );
}
