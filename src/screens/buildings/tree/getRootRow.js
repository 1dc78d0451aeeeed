/** Returns the building in the shape of a StructureRow, as the parent of its top-level items. */
export function getRootRow(building) {
  return { id: null, buildingId: building.id, kind: null, name: building.name, locationPath: [] };
}
