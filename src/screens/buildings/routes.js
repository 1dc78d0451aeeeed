export const buildingsRoutes = {};
