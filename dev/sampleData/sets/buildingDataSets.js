export const buildingDataSets = {};
