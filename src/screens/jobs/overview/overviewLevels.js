import { getArea, splitLocationPath } from "../../../domain/jobAreas";
import { countOutcomes } from "../../../domain/outcomes";
import { groupItems } from "../../../utils/collections";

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
