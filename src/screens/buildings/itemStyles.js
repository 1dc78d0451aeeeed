import { isPoint } from "../../domain/structureTree";
import { QUANTITY_STYLES } from "../../theme/tokens";

const KIND_ICONS = { section: "grid", floor: "layers", unit: "home", room: "cube", point: "locate" };

export function getKindStyle(kind) {
  return { icon: KIND_ICONS[kind], tone: "building" };
}

/** Returns the IconTile props of a node or point. */
export function getItemStyle(row) {
  return isPoint(row) ? QUANTITY_STYLES[row.quantity] : getKindStyle(row.kind);
}
