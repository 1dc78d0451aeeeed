export const photosRoutes = {};
