// Lower than every node rank, so that a node's points precede its child nodes.
const OWN_POINTS_RANK = -1;

/** Returns `getRank(id)`: the index of `id` in `orderedIds`. Other ids follow in the order of their first look-up. */
function createRanking(orderedIds) {
  const ranks = new Map(orderedIds.map((id, index) => [id, index]));

  return function getRank(id) {
    if (!ranks.has(id)) {
      ranks.set(id, ranks.size);
    }
    return ranks.get(id);
  };
}

function compareSortKeys(firstKey, secondKey) {
  const index = firstKey.findIndex((rank, rankIndex) => rank !== secondKey[rankIndex]);
  return index === -1 ? 0 : firstKey[index] - secondKey[index];
}

/**
 * Sorts job points in tree order, given the sibling order in `nodeIds` and `pointIds`. The tree is that of each job
 * point's own `locationPath`, because a measured point keeps its location when the building's point moves or is deleted.
 */
export function sortJobPoints(jobPoints, { nodeIds, pointIds }) {
  const getNodeRank = createRanking(nodeIds);
  const getPointRank = createRanking(pointIds);
  const getSortKey = ({ id, pointId, locationPath }) => [
    ...locationPath.map((node) => getNodeRank(node.id)),
    OWN_POINTS_RANK,
    getPointRank(pointId ?? id),
  ];

  return jobPoints
    .map((jobPoint) => ({ jobPoint, sortKey: getSortKey(jobPoint) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
    .map(({ jobPoint }) => jobPoint);
}
