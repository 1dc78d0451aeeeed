import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { countItemsByKind } from "../../domain/structureTree";
import { joinParts } from "../../domain/text";
import { useLocalizer } from "../../locales/useLocalizer";
import { describeCounts } from "./structureTexts";

/** States what a deletion does to the item's `descendants` and to jobs. The counts are those of `countPointUsage`. */
export function DeletionSummary({ descendants, recordedCount, pendingCount }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const effects = [
    descendants.length > 0 && {
      icon: "layers",
      tone: "fail",
      title: t("buildings:delete.contents"),
      subtitle: joinParts(describeCounts(countItemsByKind(descendants), localizer)),
    },
    recordedCount > 0 && {
      icon: "archive",
      tone: "accent",
      title: t("buildings:delete.archived", { count: recordedCount }),
      subtitle: t("buildings:delete.archivedDetail"),
    },
    pendingCount > 0 && {
      icon: "clipboard",
      tone: "warningMark",
      title: t("buildings:delete.pending", { count: pendingCount }),
      subtitle: t("buildings:delete.pendingDetail"),
    },
  ].filter(Boolean);

  if (effects.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {effects.map(({ icon, tone, ...texts }) => (
        <ListRow key={icon} leading={<IconTile icon={icon} tone={tone} size={36} />} maxLineCount={4} {...texts} />
      ))}
    </ListCard>
  );
}
