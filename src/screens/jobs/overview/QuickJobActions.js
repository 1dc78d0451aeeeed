import { IconTile } from "../../../components/IconTile";
import { ListCard } from "../../../components/ListCard";
import { ListRow } from "../../../components/ListRow";
import { isJobFinished } from "../../../domain/jobStatus";
import { useLocalizer } from "../../../locales/useLocalizer";
import { useAction } from "../../../state/useAction";
import { useJobActions } from "../useJobActions";

/** What a quick job leaves open at its start: the customer and further points. */
export function QuickJobActions({ job, onAddPoint }) {
  const { t } = useLocalizer();
  const { canChooseCustomer, chooseCustomer } = useJobActions(job);
  const customerAction = useAction(chooseCustomer);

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
      {!isJobFinished(job) && (
        <ListRow leading={<IconTile icon="add-circle" />} title={t("jobs:menu.addPoint")} onPress={onAddPoint} />
      )}
    </ListCard>
  );
}
