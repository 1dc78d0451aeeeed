import { getTimestamp } from "./getTimestamp";
import { IN_ID_LIST } from "./sqlFragments";

const NODE_KINDS_BOTTOM_UP = ["room", "unit", "floor", "section"];

export function archiveRecords(connection, tableName, ids) {
  return connection.run(`UPDATE ${tableName} SET is_archived = 1, updated_at = ? WHERE id ${IN_ID_LIST}`, [
    getTimestamp(),
    ids,
  ]);
}

/** Erases the archived points, nodes, buildings and customers to which nothing refers any more. */
export async function purgeArchivedRecords(connection) {
  await connection.run(
    `DELETE FROM measuring_points WHERE is_archived = 1
       AND NOT EXISTS (SELECT 1 FROM job_points WHERE point_id = measuring_points.id)`,
  );
  for (const kind of NODE_KINDS_BOTTOM_UP) {
    await connection.run(
      `DELETE FROM structure_nodes WHERE is_archived = 1 AND kind = ?
         AND NOT EXISTS (SELECT 1 FROM measuring_points WHERE node_id = structure_nodes.id)
         AND NOT EXISTS (SELECT 1 FROM structure_nodes AS children WHERE children.parent_id = structure_nodes.id)`,
      [kind],
    );
  }
  await connection.run(
    `DELETE FROM buildings WHERE is_archived = 1
       AND NOT EXISTS (SELECT 1 FROM jobs WHERE building_id = buildings.id)
       AND NOT EXISTS (SELECT 1 FROM structure_nodes WHERE building_id = buildings.id)
       AND NOT EXISTS (SELECT 1 FROM measuring_points WHERE building_id = buildings.id)`,
  );
  await connection.run(
    `DELETE FROM customers WHERE is_archived = 1
       AND NOT EXISTS (SELECT 1 FROM jobs WHERE customer_id = customers.id)
       AND NOT EXISTS (SELECT 1 FROM buildings WHERE customer_id = customers.id)`,
  );
}
