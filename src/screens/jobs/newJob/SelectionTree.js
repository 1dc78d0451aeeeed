import { useMemo, useState } from "react";
import { FormScrollView } from "../../../components/layout/FormScrollView";
import { ScreenList } from "../../../components/layout/ScreenList";
import { CardSegment } from "../../../components/ListCard";
import { getVisibleRows } from "../../../domain/structureTree";
import { countSelectedPoints } from "./pointSelection";
import { SelectionRow } from "./SelectionRow";

/** The building's tree without its empty nodes, collapsed at first, with a checkbox for each branch. */
export function SelectionTree({ rows, selectedPoints, onToggleBranch, ...listProps }) {
  const [expandedIds, setExpandedIds] = useState([]);
  const selectedCounts = useMemo(() => countSelectedPoints(selectedPoints), [selectedPoints]);
  const visibleRows = useMemo(
    () => getVisibleRows(rows, new Set(expandedIds)).filter((row) => row.pointCount > 0),
    [rows, expandedIds],
  );

  function renderRow({ item: row, index }) {
    const isExpanded = expandedIds.includes(row.id);

    return (
      <CardSegment isFirst={index === 0} isLast={index === visibleRows.length - 1}>
        <SelectionRow
          row={row}
          selectedCount={selectedCounts.get(row.id) ?? 0}
          isExpanded={isExpanded}
          onToggleSelection={() => onToggleBranch(row.id)}
          onToggleExpansion={() =>
            setExpandedIds(isExpanded ? expandedIds.filter((id) => id !== row.id) : [...expandedIds, row.id])
          }
        />
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={visibleRows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      renderScrollComponent={FormScrollView}
      {...listProps}
    />
  );
}
