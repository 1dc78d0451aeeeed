import { createContext, use, useMemo, useState } from "react";
import { FormScrollView } from "../../../components/layout/FormScrollView";
import { ScreenList } from "../../../components/layout/ScreenList";
import { CardSegment } from "../../../components/ListCard";
import { getVisibleRows } from "../../../domain/structureTree";
import { countSelectedPoints } from "./pointSelection";
import { SelectionRow } from "./SelectionRow";

/** Holds the result of `countSelectedPoints`. As a prop it would render every cell of the list after each tap. */
const SelectedCountsContext = createContext(null);

function CountedSelectionRow(rowProps) {
  return <SelectionRow {...rowProps} selectedCount={use(SelectedCountsContext).get(rowProps.row.id) ?? 0} />;
}

/** The building's tree without its empty nodes, collapsed at first, with a checkbox for each branch. */
export function SelectionTree({ rows, selectedPoints, onToggleBranch, header, emptyState }) {
  const [expandedIds, setExpandedIds] = useState([]);
  const selectedCounts = useMemo(() => countSelectedPoints(selectedPoints), [selectedPoints]);
  const visibleRows = useMemo(
    () => getVisibleRows(rows, new Set(expandedIds)).filter((row) => row.pointCount > 0),
    [rows, expandedIds],
  );

  function setRowExpanded(rowId, isExpanded) {
    setExpandedIds((ids) => (isExpanded ? [...ids, rowId] : ids.filter((id) => id !== rowId)));
  }

  function renderRow({ item: row, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === visibleRows.length - 1}>
        <CountedSelectionRow
          row={row}
          isExpanded={expandedIds.includes(row.id)}
          onToggleSelection={onToggleBranch}
          onExpandedChange={setRowExpanded}
        />
      </CardSegment>
    );
  }

  return (
    <SelectedCountsContext value={selectedCounts}>
      <ScreenList
        data={visibleRows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        renderScrollComponent={FormScrollView}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </SelectedCountsContext>
  );
}
