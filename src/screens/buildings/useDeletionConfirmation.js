import { useDialogs } from "../../components/dialogs/useDialogs";
import { countPointUsage } from "../../database/structureDeletion";
import { isPoint } from "../../domain/structureTree";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { getIds } from "../../utils/collections";
import { DeletionSummary } from "./DeletionSummary";

/** Returns `confirmSubtreeDeletion(subtreeRows)`, which asks whether to delete the first row with its descendants. */
export function useDeletionConfirmation() {
  const { t } = useLocalizer();
  const { database } = useAppContext();
  const { confirmDeletion } = useDialogs();

  return async function confirmSubtreeDeletion(subtreeRows) {
    const [{ name }, ...descendants] = subtreeRows;
    const pointIds = getIds(subtreeRows.filter(isPoint));
    const usage = await database.read((connection) => countPointUsage(connection, pointIds));
    return confirmDeletion({
      title: t("buildings:delete.title", { name }),
      message: t("buildings:delete.irreversible"),
      children: <DeletionSummary descendants={descendants} {...usage} />,
    });
  };
}
