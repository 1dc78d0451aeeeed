export const signingRoutes = {};
