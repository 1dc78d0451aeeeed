import { joinParts } from "../../domain/text";

export const BUILDING_STYLE = { icon: "business", tone: "building" };

function describeBuilding(building, detail, { t }) {
  return { ...BUILDING_STYLE, subtitle: joinParts([detail, t("common:pointCount", { count: building.pointCount })]) };
}

/** @type {import("../records/useRecordSearch").RecordType} */
export const BUILDING_RECORD_TYPE = {
  keyPrefix: "buildings:list",
  illustration: "buildings",
  getSearchFields: ({ name, address, customerName }) => [name, address, customerName],
  describeRecord: (building, localizer) => describeBuilding(building, building.customerName, localizer),
};

/** For the buildings of one customer, whose name would repeat in every row. */
export const CUSTOMER_BUILDING_RECORD_TYPE = {
  ...BUILDING_RECORD_TYPE,
  describeRecord: (building, localizer) => describeBuilding(building, building.address, localizer),
};
