import { getOutcome } from "../../../domain/outcomes";
import { splitIntoChunks } from "../../../utils/collections";

export const TILE_GAP_PT = 8;

const MIN_TILE_WIDTH_PT = 74;
const MAX_TILE_WIDTH_PT = 136;
const TILE_PADDING_PT = 10;
// The mean advance of Inter Bold at the size of a tile's name.
const CHARACTER_WIDTH_PT = 8;

/** Returns how many tiles fit side by side without wrapping the longest name of `areas`. */
function getColumnCount(areas, { contentWidth, fontScale }) {
  const maxNameLength = areas.reduce((length, area) => Math.max(length, area.name.length), 0);
  const nameWidth = maxNameLength * CHARACTER_WIDTH_PT + TILE_PADDING_PT;
  const tileWidth = Math.min(MAX_TILE_WIDTH_PT, Math.max(MIN_TILE_WIDTH_PT, nameWidth) * fontScale);
  return Math.max(1, Math.floor((contentWidth + TILE_GAP_PT) / (tileWidth + TILE_GAP_PT)));
}

function createLevelRows(level, outcomeFilter, layout) {
  const isUnfiltered = outcomeFilter === "all";
  const jobPoints = level.ownPoints.filter((jobPoint) => isUnfiltered || getOutcome(jobPoint) === outcomeFilter);
  const areas = level.areas.filter((area) => isUnfiltered || area.outcomeCounts[outcomeFilter] > 0);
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
