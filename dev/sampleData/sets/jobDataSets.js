export const jobDataSets = {};
