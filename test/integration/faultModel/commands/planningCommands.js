import { saveBuilding } from "../../../../src/database/buildings";
import { deleteCustomer, saveCustomer } from "../../../../src/database/customers";
import { deleteBuilding, deleteItem } from "../../../../src/database/structureDeletion";
import { addNode, addPoint, renameNode, updatePoint } from "../../../../src/database/structureEdits";
import { moveItem } from "../../../../src/database/structureMoves";
import { applyDeletion } from "../applyDeletion";
import { createUniqueText, defineCommand, listRecords, pickItem } from "../model";
import { POINT_FIELDS } from "../procedureCases";

const PARENT_KINDS = { room: ["building", "floor"], point: ["building", "floor", "room"] };

const getNodeId = (parent) => (parent.kind === "building" ? null : parent.id);

function defineRecordCommand(kinds, run) {
  return defineCommand({ listTargets: (model) => listRecords(model, ...kinds), run });
}

export const PLANNING_COMMANDS = {
  addCustomer: {
    async run(model, phone) {
      const name = createUniqueText(model, "Customer");
      const id = await phone.write(saveCustomer, { name });
      model.records[id] = { id, kind: "customer", name };
    },
  },

  renameCustomer: defineRecordCommand(["customer"], async (model, phone, { target }) => {
    const name = createUniqueText(model, "Customer");
    await phone.write(saveCustomer, { id: target.id, name });
    target.name = name;
  }),

  deleteCustomer: defineRecordCommand(["customer"], async (model, phone, { target }) => {
    await phone.write(deleteCustomer, target.id);
    delete model.records[target.id];
    expect(listRecords(model, "building").filter(({ parentId }) => parentId === target.id)).toEqual([]);
  }),

  addBuilding: defineRecordCommand(["customer"], async (model, phone, { target }) => {
    const name = createUniqueText(model, "Building");
    const id = await phone.write(saveBuilding, { customerId: target.id, name });
    model.records[id] = { id, kind: "building", name, parentId: target.id, buildingId: id };
  }),

  editBuilding: defineRecordCommand(["building"], async (model, phone, { target, variantIndex }) => {
    const name = createUniqueText(model, "Building");
    const customerId = pickItem(listRecords(model, "customer"), variantIndex).id;
    await phone.write(saveBuilding, { id: target.id, customerId, name });
    Object.assign(target, { name, parentId: customerId });
  }),

  deleteBuilding: defineRecordCommand(["building"], async (model, phone, { target }) => {
    await phone.write(deleteBuilding, target.id);
    await applyDeletion(model, phone, target.id);
  }),

  addNode: defineRecordCommand(PARENT_KINDS.room, async (model, phone, { target, variantIndex }) => {
    const kind = target.kind === "floor" ? "room" : pickItem(["room", "floor"], variantIndex);
    const fields = { kind, name: createUniqueText(model, kind), buildingId: target.buildingId };
    const id = await phone.write(addNode, { ...fields, parentId: getNodeId(target) });
    model.records[id] = { id, ...fields, parentId: target.id };
  }),

  renameNode: defineRecordCommand(["floor", "room"], async (model, phone, { target }) => {
    const name = createUniqueText(model, target.kind);
    await phone.write(renameNode, target, name);
    target.name = name;
  }),

  addPoint: defineRecordCommand(PARENT_KINDS.point, async (model, phone, { target, variantIndex }) => {
    const fields = { name: createUniqueText(model, "Point"), buildingId: target.buildingId };
    const id = await phone.write(addPoint, {
      ...pickItem(POINT_FIELDS, variantIndex),
      ...fields,
      nodeId: getNodeId(target),
    });
    model.records[id] = { id, kind: "point", ...fields, parentId: target.id };
  }),

  editPoint: defineRecordCommand(["point"], async (model, phone, { target, variantIndex }) => {
    const name = createUniqueText(model, "Point");
    await phone.write(updatePoint, target, { ...pickItem(POINT_FIELDS, variantIndex), name });
    target.name = name;
  }),

  moveItem: defineRecordCommand(["room", "point"], async (model, phone, { target, variantIndex }) => {
    const candidates = listRecords(model, ...PARENT_KINDS[target.kind]);
    const parents = candidates.filter(({ buildingId }) => buildingId === target.buildingId);
    const parent = pickItem(parents, variantIndex);
    await phone.write(moveItem, target, getNodeId(parent));
    target.parentId = parent.id;
  }),

  deleteItem: defineRecordCommand(["floor", "room", "point"], async (model, phone, { target }) => {
    await phone.write(deleteItem, target);
    await applyDeletion(model, phone, target.id);
  }),
};
