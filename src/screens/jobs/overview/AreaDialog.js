import { CancelButton } from "../../../components/dialogs/CancelButton";
import { Dialog } from "../../../components/dialogs/Dialog";
import { isJobFinished } from "../../../domain/jobStatus";
import { formatLocationPath, joinParts } from "../../../domain/text";
import { useLocalizer } from "../../../locales/useLocalizer";
import { AreaActions } from "./AreaActions";
import { AreaPointList } from "./AreaPointList";

const MAX_STATIC_ROW_COUNT = 20;

/** The points and actions of a unit or room. It closes with the job point that the user wants to open, if any. */
export function AreaDialog({ job, area, onClose }) {
  const { t } = useLocalizer();
  const isVirtualized = area.jobPoints.length > MAX_STATIC_ROW_COUNT;
  const levelText = formatLocationPath(area.locationPath.slice(0, -1));

  return (
    <Dialog
      title={area.name}
      message={joinParts([levelText, t("common:pointCount", { count: area.jobPoints.length })])}
      hasList={isVirtualized}
      footer={<CancelButton label={t("common:actions.close")} onPress={onClose} />}
      onDismiss={onClose}
    >
      {!isJobFinished(job) && <AreaActions jobId={job.id} area={area} onDone={() => onClose()} />}
      <AreaPointList jobPoints={area.jobPoints} isVirtualized={isVirtualized} onOpenPoint={onClose} />
    </Dialog>
  );
}
