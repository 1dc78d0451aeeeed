import { BuildingEditorScreen } from "./BuildingEditorScreen";
import { BuildingsScreen } from "./BuildingsScreen";

export const buildingsRoutes = { Buildings: BuildingsScreen, BuildingEditor: BuildingEditorScreen };
