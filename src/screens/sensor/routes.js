export const sensorRoutes = {};
