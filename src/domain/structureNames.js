const LAST_NUMBER_PATTERN = /(\d+)((?:st|nd|rd|th)\b)?(?=\D*$)/;
const TRAILING_LETTER_PATTERN = /(^|\s)[A-Y]$/;
const GROUND_FLOOR_PATTERN = /^(ground floor|erdgeschoss|eg)$/i;
const ORDINAL_SUFFIXES = { 1: "st", 2: "nd", 3: "rd" };
// Longer digit sequences are identifiers, such as meter numbers, and may exceed the safe integer range.
const MAX_DIGIT_COUNT = 6;

function getOrdinalSuffix(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return (!isTeen && ORDINAL_SUFFIXES[number % 10]) || "th";
}

/** Returns the last number in `name`, or null. */
function getNameNumber(name) {
  const digits = LAST_NUMBER_PATTERN.exec(name)?.[1];
  return digits && digits.length <= MAX_DIGIT_COUNT ? Number(digits) : null;
}

/** Replaces the last number in `name`. Leading zeros are kept, and an English ordinal suffix is adapted. */
function replaceNameNumber(name, number) {
  return name.replace(LAST_NUMBER_PATTERN, (_, digits, suffix) => {
    const numberText = String(number).padStart(digits.length, "0");
    return suffix ? numberText + getOrdinalSuffix(number) : numberText;
  });
}

function incrementName(name) {
  if (TRAILING_LETTER_PATTERN.test(name)) {
    return name.slice(0, -1) + String.fromCharCode(name.charCodeAt(name.length - 1) + 1);
  }
  const number = getNameNumber(name);
  return number === null ? `${name} 2` : replaceNameNumber(name, number + 1);
}

/** Returns the first successor of `name` that is not in the Set `usedNames`: "Flat 9", "Block B", "Kitchen 2". */
export function getNextName(name, usedNames) {
  let nextName = incrementName(name);
  while (usedNames.has(nextName)) {
    nextName = incrementName(nextName);
  }
  return nextName;
}

export function getFloorName(floorNumber, { t }) {
  return floorNumber === 0
    ? t("buildings:defaultName.groundFloor")
    : replaceNameNumber(t("buildings:defaultName.floor"), floorNumber);
}

export function getFloorNumber(floorName) {
  return GROUND_FLOOR_PATTERN.test(floorName) ? 0 : getNameNumber(floorName);
}

export function collectNames(items) {
  return new Set(items.map((item) => item.name));
}

/** Returns the names of the units that are numbered through the building: they have a number and occur once. */
export function collectNumberedUnitNames(rows) {
  const nameCounts = new Map();
  for (const { name } of rows.filter((row) => row.kind === "unit" && getNameNumber(row.name) !== null)) {
    nameCounts.set(name, (nameCounts.get(name) ?? 0) + 1);
  }
  return new Set([...nameCounts.keys()].filter((name) => nameCounts.get(name) === 1));
}

/** Returns the name for a new sibling that continues after `row`, one of the building's `rows`. */
export function getSuccessorName(rows, row, localizer) {
  const isNumberedUnit = row.kind === "unit" && collectNumberedUnitNames(rows).has(row.name);
  const isInScope = (other) => (isNumberedUnit ? other.kind === "unit" : other.parentId === row.parentId);
  const isGroundFloor = row.kind === "floor" && GROUND_FLOOR_PATTERN.test(row.name);
  const name = isGroundFloor ? replaceNameNumber(getFloorName(1, localizer), 0) : row.name;
  return getNextName(name, collectNames(rows.filter(isInScope)));
}

/** Returns the name that is proposed for a new node. Rooms are not numbered, so theirs is empty. */
export function suggestNodeName(rows, { kind, parentId }, localizer) {
  if (kind === "room") {
    return "";
  }
  const lastSibling = rows.findLast((row) => row.kind === kind && row.parentId === parentId);
  if (lastSibling) {
    return getSuccessorName(rows, lastSibling, localizer);
  }
  const defaultName = localizer.t(`buildings:defaultName.${kind === "floor" ? "groundFloor" : kind}`);
  const unitNames = collectNumberedUnitNames(rows);
  return unitNames.has(defaultName) ? getNextName(defaultName, unitNames) : defaultName;
}
