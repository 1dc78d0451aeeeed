import { UserFacingError } from "./UserFacingError";

const MAX_POINT_COUNT = 5000;
// Allows a floor, a unit and a room for each point.
const MAX_NODE_COUNT = 3 * MAX_POINT_COUNT;

function countNodes({ section, floor, unit, room }) {
  return section + floor + unit + room;
}

function createSizeError(countName, count, maxCount) {
  return new UserFacingError(`${countName} ${count} exceeds the limit of ${maxCount}`, {
    messageKey: `buildings:errors.${countName}`,
    values: { totalCount: count, maxCount },
  });
}

/** Returns the refusal for a building that would grow too large, or null. Both arguments are counts by kind. */
export function getSizeError(existingCounts, addedCounts) {
  const pointCount = existingCounts.point + addedCounts.point;
  if (addedCounts.point > 0 && pointCount > MAX_POINT_COUNT) {
    return createSizeError("pointCount", pointCount, MAX_POINT_COUNT);
  }
  const nodeCount = countNodes(existingCounts) + countNodes(addedCounts);
  if (countNodes(addedCounts) > 0 && nodeCount > MAX_NODE_COUNT) {
    return createSizeError("nodeCount", nodeCount, MAX_NODE_COUNT);
  }
  return null;
}
