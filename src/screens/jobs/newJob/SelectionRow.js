import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { SelectionMark } from "../../../components/SelectionMark";
import { useOptimisticValue } from "../../../components/useOptimisticValue";
import { isPoint } from "../../../domain/structureTree";
import { useLocalizer } from "../../../locales/useLocalizer";
import { QUANTITY_STYLES } from "../../../theme/tokens";

const INDENT_PT = 14;

function getCheckedState(selectedCount, pointCount) {
  if (selectedCount === 0) {
    return false;
  }
  return selectedCount === pointCount ? true : "mixed";
}

/** A node or point with a checkbox for all points in its subtree. */
export function SelectionRow({ row, selectedCount, isExpanded, onToggleSelection, onExpandedChange }) {
  const { t } = useLocalizer();
  const [isShownExpanded, requestExpansion] = useOptimisticValue(isExpanded, (shouldExpand) =>
    onExpandedChange(row.id, shouldExpand),
  );
  const checkedState = getCheckedState(selectedCount, row.pointCount);

  return (
    <View className="flex-row items-center" style={{ paddingLeft: row.depth * INDENT_PT }}>
      {isPoint(row) ? (
        <View className="w-12 items-center">
          <IconTile size={32} {...QUANTITY_STYLES[row.quantity]} />
        </View>
      ) : (
        <IconButton
          icon={isShownExpanded ? "chevron-down" : "chevron-forward"}
          tone="accent"
          label={t(isShownExpanded ? "jobs:newJob.collapse" : "jobs:newJob.expand", { name: row.name })}
          onPress={() => requestExpansion(!isShownExpanded)}
        />
      )}
      <ListRow
        role="checkbox"
        aria-checked={checkedState}
        aria-label={row.name}
        className="min-h-14 flex-1 py-2 pl-1"
        title={row.name}
        subtitle={isPoint(row) ? null : t("jobs:pointProgress", { doneCount: selectedCount, count: row.pointCount })}
        trailing={<SelectionMark isSelected={checkedState} />}
        onPress={() => onToggleSelection(row.id)}
      />
    </View>
  );
}
