import { groupItems } from "../utils/collections";
import { countOutcomes } from "./outcomes";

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

function createAreaGroup(jobPoints) {
  const { levelPath, area } = splitLocationPath(jobPoints.at(-1).locationPath);
  return { ...area, locationPath: [...levelPath, area], jobPoints, outcomeCounts: countOutcomes(jobPoints) };
}

function createLevelGroup([id, jobPoints]) {
  const areaPoints = groupItems(jobPoints.filter(getArea), (jobPoint) => getArea(jobPoint).id);
  return {
    id,
    locationPath: splitLocationPath(jobPoints.at(-1).locationPath).levelPath,
    outcomeCounts: countOutcomes(jobPoints),
    ownPoints: jobPoints.filter((jobPoint) => !getArea(jobPoint)),
    areas: Array.from(areaPoints.values(), createAreaGroup),
  };
}

/**
 * Groups job points, given in tree order, into levels (a floor, a section or the building) with their own points and
 * their areas. A group is named as its last point is, which is the most likely to have followed a rename.
 */
export function groupJobPointsByLevel(jobPoints) {
  const getLevelId = (jobPoint) => splitLocationPath(jobPoint.locationPath).levelPath.at(-1)?.id ?? "root";
  return Array.from(groupItems(jobPoints, getLevelId), createLevelGroup);
}

export function getIdsWithStatus(jobPoints, status) {
  return jobPoints.filter((jobPoint) => jobPoint.status === status).map((jobPoint) => jobPoint.id);
}
