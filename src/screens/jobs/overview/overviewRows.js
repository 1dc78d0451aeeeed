import { getOutcome, getOverallOutcome } from "../../../domain/outcomes";
import { splitIntoChunks } from "../../../utils/collections";

export const TILE_GAP_PT = 8;

const MAX_TILE_WIDTH_PT = 136;
const TILE_PADDING_PT = 10;
// The mean advances of Inter at the sizes of a tile's name and state.
const NAME_CHARACTER_WIDTH_PT = 8;
const STATE_CHARACTER_WIDTH_PT = 6.3;

/** Spreads `areas` evenly over the fewest rows in which no name and no state text of `stateLength` wraps. */
function getColumnCount(areas, { contentWidth, fontScale, stateLength }) {
  const maxNameLength = areas.reduce((length, area) => Math.max(length, area.name.length), 0);
  const textWidth = Math.max(maxNameLength * NAME_CHARACTER_WIDTH_PT, stateLength * STATE_CHARACTER_WIDTH_PT);
  const tileWidth = Math.min(MAX_TILE_WIDTH_PT, textWidth * fontScale + TILE_PADDING_PT);
  const fittingCount = Math.floor((contentWidth + TILE_GAP_PT) / (tileWidth + TILE_GAP_PT));
  const rowCount = Math.ceil(areas.length / Math.max(1, fittingCount));
  return rowCount === 0 ? 1 : Math.ceil(areas.length / rowCount);
}

function createLevelRows(level, outcomeFilter, layout) {
  const isUnfiltered = outcomeFilter === "all";
  const jobPoints = level.ownPoints.filter((jobPoint) => isUnfiltered || getOutcome(jobPoint) === outcomeFilter);
  const areas = level.areas
    .filter((area) => isUnfiltered || area.outcomeCounts[outcomeFilter] > 0)
    .map((area) => ({ ...area, outcome: isUnfiltered ? getOverallOutcome(area.outcomeCounts) : outcomeFilter }));
  if (jobPoints.length === 0 && areas.length === 0) {
    return [];
  }
  const columnCount = getColumnCount(level.areas, layout);
  const rows = [
    { type: "header", key: `header-${level.id}`, level },
    ...jobPoints.map((jobPoint) => ({ type: "point", key: jobPoint.id, jobPoint })),
    ...splitIntoChunks(areas, columnCount).map((rowAreas) => ({
      type: "tiles",
      key: `tiles-${level.id}-${rowAreas[0].id}`,
      areas: rowAreas,
      columnCount,
    })),
  ];
  return rows.map((row, index) => ({ ...row, isLast: index === rows.length - 1 }));
}

/** Flattens the result of `groupJobPointsByLevel` into list rows, so that a floor of any size is virtualised. */
export function createOverviewRows(levels, outcomeFilter, layout) {
  return levels.flatMap((level) => createLevelRows(level, outcomeFilter, layout));
}
