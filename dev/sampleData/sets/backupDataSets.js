export const backupDataSets = {};
