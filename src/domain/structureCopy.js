import {
  collectNames,
  collectNumberedUnitNames,
  getFloorNumber,
  getNextName,
  getSuccessorName,
} from "./structureNames";
import { getSubtreeRows } from "./structureTree";
import { compareNames } from "./text";

// The first group is the floor number of a unit such as "Flat 204" or "Flat 2.4".
const FLOOR_PREFIX_PATTERN = /(\d+)([./-]\d+|\d\d)(?=\D*$)/;

function getFloorPrefix(unit) {
  return Number(FLOOR_PREFIX_PATTERN.exec(unit.name)?.[1]);
}

function replaceFloorPrefix(name, floorNumber) {
  return name.replace(
    FLOOR_PREFIX_PATTERN,
    (_, prefix, rest) => String(floorNumber).padStart(prefix.length, "0") + rest,
  );
}

function createConsecutiveNumbering(rows) {
  const numberedNames = collectNumberedUnitNames(rows);
  const usedNames = collectNames(rows.filter((row) => row.kind === "unit"));
  // Each search starts at the last result of its series, which keeps a copy of thousands of units linear.
  const lastNamesBySeries = new Map();

  return function renameUnit(name) {
    if (!numberedNames.has(name)) {
      return name;
    }
    const series = name.replace(/\d+/g, "");
    const lastName = lastNamesBySeries.get(series) ?? name;
    const nextName = getNextName(compareNames(lastName, name) > 0 ? lastName : name, usedNames);
    usedNames.add(nextName);
    lastNamesBySeries.set(series, nextName);
    return nextName;
  };
}

function createUnitNumbering(rows, [source, ...descendants], copyName) {
  const units = descendants.filter((row) => row.kind === "unit");
  if (source.kind === "floor" && units.every((unit) => getFloorPrefix(unit) === getFloorNumber(source.name))) {
    return (name) => replaceFloorPrefix(name, getFloorNumber(copyName));
  }
  return createConsecutiveNumbering(rows);
}

/** Returns a draft of `itemId` with all that it contains. The copy and its numbered units take the next free names. */
export function createCopyDraft(rows, itemId, localizer) {
  const subtreeRows = getSubtreeRows(rows, itemId);
  const [source, ...descendants] = subtreeRows;
  const copy = { ...source, name: getSuccessorName(rows, source, localizer), children: [] };
  const renameUnit = createUnitNumbering(rows, subtreeRows, copy.name);
  const draftsBySourceId = new Map([[source.id, copy]]);
  for (const row of descendants) {
    const draft = { ...row, name: row.kind === "unit" ? renameUnit(row.name) : row.name, children: [] };
    draftsBySourceId.set(row.id, draft);
    draftsBySourceId.get(row.parentId).children.push(draft);
  }
  return copy;
}
