import { PointResultScreen } from "./PointResultScreen";

export const resultRoutes = { PointResult: PointResultScreen };
