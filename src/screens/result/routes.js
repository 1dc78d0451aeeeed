export const resultRoutes = {};
