export const resultDataSets = {};
