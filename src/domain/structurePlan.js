import { collectNames, getFloorName } from "./structureNames";
import { joinParts } from "./text";

/**
 * The input of the structure generator. A level with a count of 0, or without names, is omitted.
 *
 * @typedef {object} StructurePlan
 * @property {number} floorCount
 * @property {number} firstFloorNumber 0 is the ground floor.
 * @property {number} unitCount On each floor.
 * @property {string | null} unitName The text before a unit's number.
 * @property {"consecutive" | "byFloor"} unitNumbering 1, 2, 3 through the building, or 101, 102, 201.
 * @property {string[]} roomNames In each unit.
 * @property {object[]} points The values of the points on the lowest level.
 */

/** Returns the counts by kind without building the tree, so that an oversized plan is refused at once. */
export function countPlannedItems({ floorCount, unitCount, roomNames, points }) {
  const unitParentCount = Math.max(floorCount, 1);
  const roomParentCount = unitParentCount * Math.max(unitCount, 1);
  const pointParentCount = roomParentCount * Math.max(roomNames.length, 1);
  return {
    section: 0,
    floor: floorCount,
    unit: unitParentCount * unitCount,
    room: roomParentCount * roomNames.length,
    point: pointParentCount * points.length,
  };
}

/** Returns a function that yields `{ number, name }` from `firstNumber` upwards, omitting `usedNames`. */
function createNameSequence(firstNumber, formatName, usedNames) {
  let number = firstNumber - 1;
  return function takeName() {
    do {
      number += 1;
    } while (usedNames.has(formatName(number)));
    return { number, name: formatName(number) };
  };
}

function createNodeDrafts(kind, names, children) {
  return names.length === 0 ? children : names.map((name) => ({ kind, name, children }));
}

/** Returns the drafts that `plan` adds to `parentId`. Numbering continues after the building's existing `rows`. */
export function createPlannedDrafts(plan, { rows, parentId }, localizer) {
  const pointDrafts = plan.points.map((point) => ({ ...point, kind: "point" }));
  const roomDrafts = createNodeDrafts("room", plan.roomNames, pointDrafts);
  const formatUnitName = (number) => joinParts([plan.unitName, String(number)], " ");
  const unitDigitCount = Math.max(2, String(plan.unitCount).length);
  const takeUnitName = createNameSequence(1, formatUnitName, collectNames(rows.filter((row) => row.kind === "unit")));
  const takeFloorName = createNameSequence(
    plan.firstFloorNumber,
    (number) => getFloorName(number, localizer),
    collectNames(rows.filter((row) => row.parentId === parentId)),
  );

  function createUnitDrafts(floorNumber) {
    const isNumberedByFloor = plan.unitNumbering === "byFloor" && floorNumber !== null;
    const names = Array.from({ length: plan.unitCount }, (_, index) =>
      isNumberedByFloor
        ? formatUnitName(floorNumber + String(index + 1).padStart(unitDigitCount, "0"))
        : takeUnitName().name,
    );
    return createNodeDrafts("unit", names, roomDrafts);
  }

  if (plan.floorCount === 0) {
    return createUnitDrafts(null);
  }
  const floors = Array.from({ length: plan.floorCount }, takeFloorName);
  return floors.map(({ number, name }) => ({ kind: "floor", name, children: createUnitDrafts(number) }));
}
