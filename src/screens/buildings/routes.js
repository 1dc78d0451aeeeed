import { BuildingEditorScreen } from "./BuildingEditorScreen";
import { BuildingScreen } from "./BuildingScreen";
import { BuildingsScreen } from "./BuildingsScreen";
import { PointEditorScreen } from "./PointEditorScreen";
import { StructureGeneratorScreen } from "./StructureGeneratorScreen";

export const buildingsRoutes = {
  Buildings: BuildingsScreen,
  Building: BuildingScreen,
  BuildingEditor: BuildingEditorScreen,
  PointEditor: PointEditorScreen,
  StructureGenerator: StructureGeneratorScreen,
};
