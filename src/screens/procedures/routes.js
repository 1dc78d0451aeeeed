export const proceduresRoutes = {};
