import { useDialogs } from "../../components/dialogs/useDialogs";
import { countPointUsage } from "../../database/structureDeletion";
import { countItemsByKind, isPoint } from "../../domain/structureTree";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { useAppContext } from "../../state/AppContext";
import { describeCounts } from "./structureTexts";

function describeDeletion(descendants, { recordedCount, pendingCount }, localizer) {
  const { t } = localizer;
  const contents = describeCounts(countItemsByKind(descendants), localizer).join(", ");
  const sentences = [
    contents && t("buildings:delete.contents", { contents }),
    recordedCount > 0 && t("buildings:delete.archived", { count: recordedCount }),
    pendingCount > 0 && t("buildings:delete.pending", { count: pendingCount }),
    t("buildings:delete.irreversible"),
  ];
  return joinParts(sentences, " ");
}

/** Returns `confirmDeletion(subtreeRows)`, which asks whether to delete the first row and states what goes with it. */
export function useDeletionConfirmation() {
  const localizer = useLocalizer();
  const { database } = useAppContext();
  const { confirmAction } = useDialogs();

  return async function confirmDeletion(subtreeRows) {
    const [{ name }, ...descendants] = subtreeRows;
    const pointIds = subtreeRows.filter(isPoint).map(({ id }) => id);
    const usage = await database.read((connection) => countPointUsage(connection, pointIds));
    return confirmAction({
      icon: "trash",
      tone: "fail",
      title: localizer.t("buildings:delete.title", { name }),
      message: describeDeletion(descendants, usage, localizer),
      confirmLabel: localizer.t("common:actions.delete"),
    });
  };
}
