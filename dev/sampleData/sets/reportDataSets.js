export const reportDataSets = {};
