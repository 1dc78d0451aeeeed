import { finishSampleJob } from "../../../dev/sampleData/finishSampleJob";
import { createFinishedQuickJob } from "../../../dev/sampleData/sampleArchive";
import { createSampleCustomer } from "../../../dev/sampleData/sampleBuildings";
import { createMeasuredBuildingJob } from "../../../dev/sampleData/sampleReportJobs";
import { createTestEnvironment, GERMAN_LOCALE } from "../../../test/support/createTestEnvironment";
import { parseCsv } from "../../../test/support/readZip";
import { exportZipEntries } from "../../../test/support/runExport";
import { attachCustomer } from "../../database/jobs";

const FLUE_GAS_LOSS = { templateId: "flue-gas-loss", parameters: { fuel: "mainsGas", ratedOutput: "upTo25" } };

let environment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

async function exportCsvText(jobId, options) {
  const entries = await exportZipEntries(environment, [jobId], options);
  return entries.at(-1).content.toString("utf8");
}

async function exportQuickJobRows(jobOptions) {
  return parseCsv(await exportCsvText(await createFinishedQuickJob(environment, jobOptions)));
}

async function createFinishedBuildingJob(options) {
  const { jobId } = await environment.database.write((connection) => createMeasuredBuildingJob(connection, options));
  await finishSampleJob(environment, jobId, { finishedAt: "2027-01-11T23:30:00.000Z" });
  return jobId;
}

function selectColumns(rows, titles) {
  return rows.map((row) => titles.map((title) => row[title]));
}

test("starts with a byte order mark", async () => {
  expect(await exportCsvText(await createFinishedQuickJob(environment))).toMatch(/^\ufeffReport number,Revision,/);
});

test("has one row for each measured value or skipped point", async () => {
  const rows = parseCsv(
    await exportCsvText(await createFinishedBuildingJob({ failedIndexes: [1], skippedIndexes: [2] })),
  );

  expect(selectColumns(rows, ["Point", "Value", "Point result", "Reason for skipping"])).toStrictEqual([
    ["Cold tap", "11.8", "Pass", ""],
    ["Hot tap", "51.2", "Fail", ""],
    ["Cold tap", "", "Skipped", "No access"],
    ["Hot tap", "58.4", "Pass", ""],
  ]);
});

test("describes a value in the words of the report", async () => {
  const rows = parseCsv(await exportCsvText(await createFinishedBuildingJob({ failedIndexes: [1] })));

  expect(rows[1]).toMatchObject({
    "Report date": "2027-01-12",
    Customer: "Wohnbau Nord",
    Building: "Lindenallee 14",
    Location: "1st floor › Flat 1 › Kitchen",
    Measurement: "Reading after 30 s",
    Unit: "°C",
    Target: "at least 55.0 °C",
    Finding: "51.2 °C after 30 s. At least 55.0 °C is required.",
    Source: "Manual",
    "PDF file": `Lindenallee 14 ${rows[1]["Report number"]}.pdf`,
  });
});

test.each([
  [0, "0.0"],
  [-0.04, "0.0"],
  [-5.5, "-5.5"],
  [54.95, "55.0"],
])("writes a measured %d as %s", async (value, expectedCell) => {
  const [row] = await exportQuickJobRows({ values: value });

  expect(row.Value).toBe(expectedCell);
});

test("marks every row of a leaking pipe as failed, including its sufficient start pressure", async () => {
  const rows = await exportQuickJobRows({
    templateId: "gas-tightness",
    parameters: { pipeSection: "Cellar", pipeVolume: "under100" },
    values: ({ stepId, offsetMs }) => (stepId === "test" && offsetMs > 0 ? 145 : 160),
  });

  expect(selectColumns(rows, ["Measurement", "Value", "Value on target", "Point result"]).sort()).toStrictEqual([
    ["Pressure drop", "15.0", "No", "Fail"],
    ["Start pressure", "160.0", "Yes", "Fail"],
  ]);
});

test("lists the readings behind a calculated value", async () => {
  const rows = await exportQuickJobRows({
    ...FLUE_GAS_LOSS,
    values: { flueTemperature: 140, airTemperature: 20, oxygen: 6 },
  });

  expect(rows.map((row) => `${row.Value} ${row.Unit}`).sort()).toStrictEqual(["140.0 °C", "20.0 °C", "6.0 %", "6.4 %"]);
});

test("leaves a value that could not be calculated empty", async () => {
  const [row] = await exportQuickJobRows({
    ...FLUE_GAS_LOSS,
    values: { flueTemperature: 21, airTemperature: 20, oxygen: 20.9 },
  });

  expect(row).toMatchObject({ Value: "", "Value on target": "", "Point result": "Incomplete" });
});

test("marks the values of a simulated sensor", async () => {
  const [row] = await exportQuickJobRows({ source: "simulated" });

  expect(row.Source).toBe("Simulated");
});

test("keeps the signed name of a customer who was renamed since", async () => {
  const jobId = await createFinishedBuildingJob();
  await environment.database.write((connection) => connection.run("UPDATE customers SET name = 'Renamed'"));

  expect(parseCsv(await exportCsvText(jobId))[0].Customer).toBe("Wohnbau Nord");
});

test("names a customer who was attached after signing", async () => {
  const jobId = await createFinishedQuickJob(environment);
  await environment.database.write(async (connection) =>
    attachCustomer(connection, jobId, await createSampleCustomer(connection)),
  );

  expect(parseCsv(await exportCsvText(jobId))[0].Customer).toBe("Wohnbau Nord");
});

test("keeps hostile names as text", async () => {
  const [row] = await exportQuickJobRows({ name: "=1+1", location: 'Łukasz "Ş"; 2. OG <img src=x> 🔥' });

  expect(row).toMatchObject({ Point: "'=1+1", Site: 'Łukasz "Ş"; 2. OG <img src=x> 🔥' });
});

test.each([
  ["de-DE", { Wert: "-5,5", "Ergebnis der Messstelle": "Nicht bestanden", Sollwert: "mindestens 0,0 °C" }],
  ["en-GB", { Value: "-5,5", "Point result": "Fail" }],
])("uses the dialect of a German phone when the app's locale is %s", async (locale, expectedRow) => {
  environment = await createTestEnvironment({ locale: GERMAN_LOCALE });
  const jobId = await createFinishedQuickJob(environment, { values: -5.5, targetMin: 0 });

  expect(parseCsv(await exportCsvText(jobId, { locale }), ";")).toMatchObject([expectedRow]);
});
