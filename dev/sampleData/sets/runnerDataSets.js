export const runnerDataSets = {};
