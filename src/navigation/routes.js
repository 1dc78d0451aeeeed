import { archiveRoutes } from "../screens/archive/routes";
import { backupRoutes } from "../screens/backup/routes";
import { buildingsRoutes } from "../screens/buildings/routes";
import { customersRoutes } from "../screens/customers/routes";
import { homeRoutes } from "../screens/home/routes";
import { jobsRoutes } from "../screens/jobs/routes";
import { photosRoutes } from "../screens/photos/routes";
import { resultRoutes } from "../screens/result/routes";
import { runnerRoutes } from "../screens/runner/routes";
import { sensorRoutes } from "../screens/sensor/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { signingRoutes } from "../screens/signing/routes";
import { supportRoutes } from "../screens/support/routes";

const { Home, Customers, Buildings, Archive, Support, ...stackRoutes } = {
  ...archiveRoutes,
  ...backupRoutes,
  ...buildingsRoutes,
  ...customersRoutes,
  ...homeRoutes,
  ...jobsRoutes,
  ...photosRoutes,
  ...resultRoutes,
  ...runnerRoutes,
  ...sensorRoutes,
  ...settingsRoutes,
  ...signingRoutes,
  ...supportRoutes,
};

export const TAB_ROUTES = Object.entries({ Home, Customers, Buildings, Archive, Support });
export const STACK_ROUTES = Object.entries(stackRoutes);
