import { applySiblingOrder, getOrderAfterDrop, getOrderAfterShift, listMoveTargets } from "./structureOrder";
import {
  flattenStructure,
  getChildKinds,
  getSubtreeRows,
  getVisibleRows,
  listPointsInTreeOrder,
} from "./structureTree";

const createNode = (id, kind, parentId, sortIndex) => ({ id, name: id, kind, parentId, sortIndex });
const createPoint = (id, nodeId, sortIndex) => ({ id, name: id, nodeId, sortIndex });

const STRUCTURE = {
  nodes: [
    createNode("floor1", "floor", null, 0),
    createNode("kitchen", "room", "floor1", 0),
    createNode("floor2", "floor", null, 1),
    createNode("bathroom", "room", "floor1", 1),
  ],
  points: [
    createPoint("coldTap", "kitchen", 0),
    createPoint("hotTap", "kitchen", 1),
    createPoint("riser", "floor1", 2),
    createPoint("meter", null, 2),
  ],
};
const ROWS = flattenStructure(STRUCTURE);

const getIds = (rows) => rows.map((row) => row.id);
const getRow = (id) => ROWS.find((row) => row.id === id);
const getIndex = (id) => ROWS.indexOf(getRow(id));

describe("tree order", () => {
  test("lists a node's points before its child nodes", () => {
    expect(getIds(ROWS)).toEqual(["meter", "floor1", "riser", "kitchen", "coldTap", "hotTap", "bathroom", "floor2"]);
  });

  test("gives each point the path of the levels that exist above it", () => {
    const paths = listPointsInTreeOrder(STRUCTURE).map((point) => getIds(point.locationPath));

    expect(paths).toEqual([[], ["floor1"], ["floor1", "kitchen"], ["floor1", "kitchen"]]);
  });

  test("counts the points of a whole subtree", () => {
    expect(getRow("floor1").pointCount).toBe(3);
  });

  test("ends a subtree before the next sibling", () => {
    expect(getIds(getSubtreeRows(ROWS, "kitchen"))).toEqual(["kitchen", "coldTap", "hotTap"]);
  });

  test("hides an expanded node inside a collapsed one", () => {
    expect(getIds(getVisibleRows(ROWS, new Set(["kitchen"])))).toEqual(["meter", "floor1", "floor2"]);
  });

  test.each([
    [null, ["section", "floor", "unit", "room", "point"]],
    ["floor", ["unit", "room", "point"]],
    ["room", ["point"]],
  ])("lets the parent kind %s contain %j", (parentKind, expectedKinds) => {
    expect(getChildKinds(parentKind)).toEqual(expectedKinds);
  });
});

describe("reordering", () => {
  test.each([
    ["coldTap", "hotTap", ["hotTap", "coldTap"]],
    ["floor2", "floor1", ["floor2", "floor1"]],
    ["kitchen", "floor2", ["bathroom", "kitchen"]],
    ["bathroom", "meter", ["bathroom", "kitchen"]],
    ["floor1", "hotTap", ["floor1", "floor2"]],
  ])("dropping %s at the index of %s orders its siblings as %j", (draggedId, targetId, expectedIds) => {
    expect(getOrderAfterDrop(ROWS, getIndex(draggedId), getIndex(targetId))).toEqual(expectedIds);
  });

  test.each([
    ["floor1", 1, ["floor2", "floor1"]],
    ["floor1", -1, ["floor1", "floor2"]],
    ["floor2", 1, ["floor1", "floor2"]],
  ])("shifting %s by %i orders its siblings as %j", (id, offset, expectedIds) => {
    expect(getOrderAfterShift(ROWS, getRow(id), offset)).toEqual(expectedIds);
  });

  test("moves a node's contents with it", () => {
    const rows = flattenStructure(applySiblingOrder(STRUCTURE, ["bathroom", "kitchen"]));

    expect(getIds(rows)).toEqual(["meter", "floor1", "riser", "bathroom", "kitchen", "coldTap", "hotTap", "floor2"]);
  });

  test("offers only other parents of a higher kind as move targets", () => {
    expect(getIds(listMoveTargets(ROWS, getRow("kitchen")))).toEqual(["floor2"]);
  });
});
