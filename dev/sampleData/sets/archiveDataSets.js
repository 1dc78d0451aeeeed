export const archiveDataSets = {};
