const AREA_KINDS = ["unit", "room"];

/**
 * Splits a `locationPath` at its area: the unit, or without one the room. `levelPath` holds the sections and floors
 * above it. `area` is null for a point on a floor, a section or the building.
 */
export function splitLocationPath(locationPath) {
  const areaIndex = locationPath.findIndex((node) => AREA_KINDS.includes(node.kind));
  if (areaIndex === -1) {
    return { levelPath: locationPath, area: null, roomPath: [] };
  }
  return {
    levelPath: locationPath.slice(0, areaIndex),
    area: locationPath[areaIndex],
    roomPath: locationPath.slice(areaIndex + 1),
  };
}

export function getArea(jobPoint) {
  return splitLocationPath(jobPoint.locationPath).area;
}

export function getIdsWithStatus(jobPoints, status) {
  return jobPoints.filter((jobPoint) => jobPoint.status === status).map((jobPoint) => jobPoint.id);
}
