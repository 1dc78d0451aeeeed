import { SensorScreen } from "./SensorScreen";

export const sensorRoutes = { Sensor: SensorScreen };
