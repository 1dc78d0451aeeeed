import { groupJobPointsByLevel } from "./overviewLevels";
import { createOverviewRows } from "./overviewRows";

const PHONE_LAYOUT = { contentWidth: 330, fontScale: 1, stateLength: 9 };

const createNode = (kind, name = kind) => ({ id: name, kind, name });
const createJobPoint = (locationPath, overrides) => ({ name: "point", locationPath, status: "pending", ...overrides });

function createRows(jobPoints, outcomeFilter = "all", layout = PHONE_LAYOUT) {
  return createOverviewRows(groupJobPointsByLevel(jobPoints), outcomeFilter, layout);
}

test.each([
  [["section", "floor", "unit", "room"], "floor", "unit"],
  [["floor", "room"], "floor", "room"],
  [["section", "unit"], "section", "unit"],
  [["room"], "root", "room"],
])("a point below %j is in the card of %s, in the tile of its %s", (kinds, levelId, areaId) => {
  const rows = createRows([createJobPoint(kinds.map((kind) => createNode(kind)))]);

  expect(rows).toMatchObject([{ level: { id: levelId } }, { areas: [{ id: areaId }] }]);
});

test.each([
  [[], "root"],
  [["section", "floor"], "floor"],
])("a point below %j is a row in the card of %s", (kinds, levelId) => {
  const rows = createRows([createJobPoint(kinds.map((kind) => createNode(kind)))]);

  expect(rows).toMatchObject([{ level: { id: levelId } }, { type: "point" }]);
});

test.each([
  ["all", "fail"],
  ["pending", "pending"],
])("under the filter %s, a unit with a failed and a pending point shows %s", (outcomeFilter, expectedOutcome) => {
  const locationPath = [createNode("unit")];
  const jobPoints = [createJobPoint(locationPath, { status: "done", result: "fail" }), createJobPoint(locationPath)];

  expect(createRows(jobPoints, outcomeFilter)[1].areas[0].outcome).toBe(expectedOutcome);
});

test.each([
  ["Flat", 1, 4],
  ["Flat", 1.3, 3],
  ["Consulting room", 1, 2],
])("names like %s at font scale %d give %d columns", (name, fontScale, expectedCount) => {
  const jobPoints = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => createJobPoint([createNode("unit", `${name} ${number}`)]));

  expect(createRows(jobPoints, "all", { ...PHONE_LAYOUT, fontScale })[1].columnCount).toBe(expectedCount);
});
