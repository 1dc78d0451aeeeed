export const runnerRoutes = {};
