import { archiveDataSets } from "./sets/archiveDataSets";
import { backupDataSets } from "./sets/backupDataSets";
import { benchmarkDataSets } from "./sets/benchmarkDataSets";
import { buildingDataSets } from "./sets/buildingDataSets";
import { jobDataSets } from "./sets/jobDataSets";
import { reportDataSets } from "./sets/reportDataSets";
import { resultDataSets } from "./sets/resultDataSets";
import { runnerDataSets } from "./sets/runnerDataSets";
import { sensorDataSets } from "./sets/sensorDataSets";

/** Named functions `({ services, database }, options) => Promise<result>` that fill an app with sample data. */
export const SAMPLE_DATA_SETS = {
  ...archiveDataSets,
  ...backupDataSets,
  ...benchmarkDataSets,
  ...buildingDataSets,
  ...jobDataSets,
  ...reportDataSets,
  ...resultDataSets,
  ...runnerDataSets,
  ...sensorDataSets,
};
