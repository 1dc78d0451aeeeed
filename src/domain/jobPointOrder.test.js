import * as fc from "fast-check";
import { sortJobPoints } from "./jobPointOrder";
import { listPointsInTreeOrder } from "./structureTree";

const getIds = (items) => items.map((item) => item.id);

/** Each choice selects the building or one of the first `nodeCount` nodes as the parent. */
function getParentId(choice, nodeCount) {
  const nodeIndex = choice % (nodeCount + 1);
  return nodeIndex === nodeCount ? null : `node-${nodeIndex}`;
}

const structureArbitrary = fc.tuple(fc.array(fc.nat()), fc.array(fc.nat())).map(([nodeChoices, pointChoices]) => ({
  nodes: nodeChoices.map((choice, index) => ({ id: `node-${index}`, parentId: getParentId(choice, index) })),
  points: pointChoices.map((choice, index) => ({
    id: `point-${index}`,
    nodeId: getParentId(choice, nodeChoices.length),
  })),
}));

test("agrees with the tree order of any building", () => {
  fc.assert(
    fc.property(structureArbitrary, (structure) => {
      const points = listPointsInTreeOrder(structure);
      const jobPoints = points.map((point) => ({ ...point, pointId: point.id })).reverse();

      const sortedPoints = sortJobPoints(jobPoints, {
        nodeIds: getIds(structure.nodes),
        pointIds: getIds(structure.points),
      });

      expect(getIds(sortedPoints)).toEqual(getIds(points));
    }),
  );
});

test("sorts a point whose room no longer exists after the other rooms", () => {
  const jobPoints = [
    { id: "first", pointId: "tap", locationPath: [{ id: "erased" }] },
    { id: "second", pointId: "shower", locationPath: [{ id: "bathroom" }] },
  ];

  expect(getIds(sortJobPoints(jobPoints, { nodeIds: ["bathroom"], pointIds: ["tap", "shower"] }))).toEqual([
    "second",
    "first",
  ]);
});
