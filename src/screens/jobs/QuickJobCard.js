import { useDialogs } from "../../components/dialogs/useDialogs";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { setJobLocation } from "../../database/quickJobs";
import { isJobFinished } from "../../domain/jobStatus";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAction, useDatabaseMutation } from "../../state/useAction";
import { useJobActions } from "./useJobActions";

function LocationRow({ job }) {
  const { t } = useLocalizer();
  const { editText } = useDialogs();
  const locationMutation = useDatabaseMutation(setJobLocation);
  const actionLabel = t(job.location ? "jobs:quick.changeLocation" : "jobs:quick.addLocation");

  function editLocation() {
    return editText({
      title: actionLabel,
      label: t("jobs:quick.location"),
      placeholder: t("jobs:quick.locationPlaceholder"),
      initialText: job.location ?? "",
      isOptional: true,
      onSave: (location) => locationMutation.run(job.id, location),
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="location" />}
      title={job.location ?? actionLabel}
      subtitle={job.location && actionLabel}
      onPress={editLocation}
    />
  );
}

/** Edits a quick job's customer and location and, with `onAddPoint`, offers a further point. */
export function QuickJobCard({ job, onAddPoint }) {
  const { t } = useLocalizer();
  const { canChooseCustomer, chooseCustomer } = useJobActions(job);
  const customerAction = useAction(chooseCustomer);
  const isEditable = !isJobFinished(job);

  if (!canChooseCustomer) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="person-add" />}
        title={job.customerName ?? t("jobs:menu.attachCustomer")}
        subtitle={job.customerId && t("jobs:menu.changeCustomer")}
        onPress={customerAction.run}
      />
      {isEditable && <LocationRow job={job} />}
      {isEditable && onAddPoint && (
        <ListRow leading={<IconTile icon="add-circle" />} title={t("jobs:menu.addPoint")} onPress={onAddPoint} />
      )}
    </ListCard>
  );
}
