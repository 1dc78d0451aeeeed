import archive from "./archive.json";
import backup from "./backup.json";
import buildings from "./buildings.json";
import common from "./common.json";
import customers from "./customers.json";
import home from "./home.json";
import jobs from "./jobs.json";
import photos from "./photos.json";
import pointResult from "./pointResult.json";
import procedures from "./procedures.json";
import report from "./report.json";
import results from "./results.json";
import runner from "./runner.json";
import sensor from "./sensor.json";
import settings from "./settings.json";
import signing from "./signing.json";
import support from "./support.json";

export default {
  archive,
  backup,
  buildings,
  common,
  customers,
  home,
  jobs,
  photos,
  pointResult,
  procedures,
  report,
  results,
  runner,
  sensor,
  settings,
  signing,
  support,
};
