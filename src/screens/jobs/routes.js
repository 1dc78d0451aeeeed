import { JobListScreen } from "./JobListScreen";
import { NewJobScreen } from "./newJob/NewJobScreen";
import { JobOverviewScreen } from "./overview/JobOverviewScreen";
import { QuickMeasurementScreen } from "./quick/QuickMeasurementScreen";

export const jobsRoutes = {
  JobList: JobListScreen,
  JobOverview: JobOverviewScreen,
  NewJob: NewJobScreen,
  QuickMeasurement: QuickMeasurementScreen,
};
