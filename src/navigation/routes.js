import { ArchiveScreen } from "../screens/archive/ArchiveScreen";
import { SendDataScreen } from "../screens/backup/SendDataScreen";
import { BuildingEditorScreen } from "../screens/buildings/BuildingEditorScreen";
import { BuildingScreen } from "../screens/buildings/BuildingScreen";
import { BuildingsScreen } from "../screens/buildings/BuildingsScreen";
import { PointEditorScreen } from "../screens/buildings/PointEditorScreen";
import { StructureGeneratorScreen } from "../screens/buildings/StructureGeneratorScreen";
import { CustomerEditorScreen } from "../screens/customers/CustomerEditorScreen";
import { CustomerScreen } from "../screens/customers/CustomerScreen";
import { CustomersScreen } from "../screens/customers/CustomersScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { JobListScreen } from "../screens/jobs/JobListScreen";
import { NewJobScreen } from "../screens/jobs/newJob/NewJobScreen";
import { JobOverviewScreen } from "../screens/jobs/overview/JobOverviewScreen";
import { QuickMeasurementScreen } from "../screens/jobs/quick/QuickMeasurementScreen";
import { PhotoCaptureScreen } from "../screens/photos/PhotoCaptureScreen";
import { PhotoViewerScreen } from "../screens/photos/PhotoViewerScreen";
import { PointResultScreen } from "../screens/result/PointResultScreen";
import { RunnerScreen } from "../screens/runner/RunnerScreen";
import { SensorScreen } from "../screens/sensor/SensorScreen";
import { LetterheadScreen } from "../screens/settings/LetterheadScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { ReportPreviewScreen } from "../screens/signing/ReportPreviewScreen";
import { SigningScreen } from "../screens/signing/SigningScreen";
import { ArticleScreen } from "../screens/support/ArticleScreen";
import { SupportScreen } from "../screens/support/SupportScreen";

export const TAB_ROUTES = {
  Home: HomeScreen,
  Customers: CustomersScreen,
  Buildings: BuildingsScreen,
  Archive: ArchiveScreen,
  Support: SupportScreen,
};

/** The screens above the tabs, each with its route parameters. A `?` marks an optional parameter. */
export const STACK_ROUTES = {
  Customer: CustomerScreen, // { customerId }
  CustomerEditor: CustomerEditorScreen, // { customerId? }
  Building: BuildingScreen, // { buildingId }
  BuildingEditor: BuildingEditorScreen, // { buildingId?, customerId? }
  PointEditor: PointEditorScreen, // { buildingId, nodeId, pointId? }
  StructureGenerator: StructureGeneratorScreen, // { buildingId, parentId? }

  QuickMeasurement: QuickMeasurementScreen,
  NewJob: NewJobScreen, // { customerId?, buildingId? }
  JobList: JobListScreen,
  JobOverview: JobOverviewScreen, // { jobId }

  Sensor: SensorScreen, // { returnOnConnect? }
  Runner: RunnerScreen, // { jobId, jobPointId }
  PointResult: PointResultScreen, // { jobId, jobPointId, isNew? }
  PhotoCapture: PhotoCaptureScreen, // { jobPointId }
  PhotoViewer: PhotoViewerScreen, // { jobPointId, photoId?, isReadOnly? }
  Signing: SigningScreen, // { jobId }
  ReportPreview: ReportPreviewScreen, // { jobId }

  Settings: SettingsScreen,
  Letterhead: LetterheadScreen,
  SendData: SendDataScreen, // { buildingId } or { jobId }
  Article: ArticleScreen, // { articleId, query? }
};
