import { finishSampleJob } from "../../../dev/sampleData/finishSampleJob";
import { measureJobPoint } from "../../../dev/sampleData/measureJobPoint";
import { createTapValues } from "../../../dev/sampleData/sampleJobs";
import { createMeasuredBuildingJob, createMeasuredQuickJob } from "../../../dev/sampleData/sampleReportJobs";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { capturePrintedText } from "../../../test/support/reportText";
import { redoJobPoint } from "../../database/attempts";
import { skipJobPoints } from "../../database/jobPointSkipping";
import { updateSettings } from "../../database/settings";

const GAS_TEST = {
  templateId: "gas-tightness",
  parameters: { pipeSection: "Meter to boiler", pipeVolume: "under100" },
  values: 160,
};

/** Finishes the job that `createJob(connection)` creates and returns the text of its report. */
async function getReportText(createJob) {
  const environment = await createTestEnvironment();
  const { jobId } = await environment.database.write(createJob);
  return capturePrintedText(environment, () => finishSampleJob(environment, jobId));
}

function getQuickReportText(options, editJob) {
  return getReportText(async (connection) => {
    const ids = await createMeasuredQuickJob(connection, options);
    await editJob?.(connection, ids.jobPointId);
    return ids;
  });
}

async function measureAgain(connection, jobPointId, options) {
  await redoJobPoint(connection, jobPointId);
  await measureJobPoint(connection, jobPointId, options);
}

beforeAll(() => jest.useFakeTimers({ now: new Date("2027-01-12T08:41:00Z") }));

describe("a planned job", () => {
  let text;

  beforeAll(async () => {
    text = await getReportText(async (connection) => {
      await updateSettings(connection, { companyName: "Example Haustechnik", companyAddress: "Werkstraße 1\nHamburg" });
      const job = await createMeasuredBuildingJob(connection, {
        unitCount: 2,
        skippedIndexes: [0, 1, 2, 3, 4],
        failedIndexes: [7],
      });
      await measureAgain(connection, job.jobPoints[5].id, { source: "sensor", values: 5000 });
      return job;
    });
  });

  test.each([
    ["the letterhead", "Example Haustechnik Werkstraße 1, Hamburg"],
    ["the revision", "Revision 1 · 12 January 2027"],
    ["the customer", "Customer Wohnbau Nord Postweg 8 20095 Hamburg"],
    ["the building", "Building Lindenallee 14 20259 Hamburg"],
    ["the technician", "Technician M. Example Measured on 12 Jan 2027"],
    ["the counts", "8 Points 1 Pass 1 Fail 1 Incomplete 5 Skipped"],
    ["a skipped unit as one row", "1–4 1st floor › Flat 1 4 points No access Skipped"],
    ["a single skipped point by name", "5 1st floor › Flat 2 › Kitchen Cold tap No access Skipped"],
    ["a point under its room", "1st floor › Flat 2 › Bathroom 7 Cold tap"],
    ["a point's value with its status", "7 Cold tap 1st floor › Flat 2 › Bathroom 11.8 °C Pass"],
    ["the advice for a fail", "Advice: Check the heater"],
    ["the target", "Target: At least 55.0 °C after 30 s"],
    ["the confirmed steps", "Confirmed: The mixer is set fully hot"],
    ["a typed value as manual", "Temperature after 30 s: 51.2 °C Manual · 12 Jan 2027, 09:41"],
    ["a procedure's reference", "Hot tap Based on DIN 1988-200 (2012) 1"],
    ["the signer", "Technician: M. Example, 12 January 2027"],
    ["who did not sign", "Customer: not signed"],
  ])("prints %s", (description, expectedText) => {
    expect(text).toContain(expectedText);
  });

  test("orders the summary by severity", () => {
    const summaryText = text.match(/Needs attention.*?Skipped/)[0];

    expect(summaryText.match(/Fail|Incomplete|Skipped/g)).toEqual(["Fail", "Incomplete", "Skipped"]);
  });

  test("claims no compliance", () => {
    expect(text).not.toMatch(/compliant|certificate/i);
  });

  test("is not marked as simulated", () => {
    expect(text).not.toContain("Simulated");
  });
});

describe("a gas tightness test with a sensor", () => {
  const device = { id: "1", name: "TESS 5600", model: "M5600", serialNumber: "4711", calibrationDate: "2026-03-03" };
  let text;

  beforeAll(async () => {
    text = await getQuickReportText({ ...GAS_TEST, source: "sensor" }, async (connection) => {
      const gaps = [{ startMs: 20_000, endMs: 100_000 }];
      await connection.run("UPDATE attempts SET zero_offsets = ?", [{ pressure: { value: -0.23 } }]);
      await connection.run("UPDATE recordings SET device = ?", [device]);
      await connection.run("UPDATE recordings SET gaps = ?, is_partial = 1 WHERE step_id = 'test'", [gaps]);
    });
  });

  test.each([
    ["the procedure", "Gas tightness test Based on DVGW G 600 (TRGI 2018) Version 1"],
    ["the parameters", "Pipe section: Meter to boiler · Pipe volume: Under 100 l · Test medium: Air"],
    ["the inspections", "Are all joints free of leaks? Yes."],
    ["the statistics", "Stabilisation (not evaluated): Min 160.0 hPa · Mean 160.0 hPa · Max 160.0 hPa"],
    ["the zero offset", "Zero offset: -0.2 hPa"],
    ["the interruption", "Partial data · Gap: 20 s to 100 s"],
    ["the value's sensor", "Sensor · TESS 5600 · Serial 4711 · 601 samples"],
    ["the instrument once", "Last calibration TESS 5600 M5600 4711 3 Mar 2026 Times"],
  ])("prints %s", (description, expectedText) => {
    expect(text).toContain(expectedText);
  });

  test("prints the evaluated run before the stabilisation", () => {
    expect(text).toMatch(/Hold the test pressure: Min.* Stabilisation \(not evaluated\): Min/);
  });
});

test("prints a measured zero", async () => {
  expect(await getQuickReportText({ templateId: "general-temperature", values: 0 })).toContain("0.0 °C Recorded");
});

test("lists an earlier attempt in one line", async () => {
  const text = await getQuickReportText({ values: 51.2 }, (connection, id) =>
    measureAgain(connection, id, { values: 58 }),
  );

  expect(text).toContain("Attempt 1: 12 Jan 2027, 09:41 · Manual · Fail · 51.2 °C after 30 s.");
});

test("says Simulated values if only an earlier attempt was simulated", async () => {
  const text = await getQuickReportText({ source: "simulated" }, (connection, id) =>
    measureAgain(connection, id, { values: 58 }),
  );

  expect(text).toContain("Simulated values");
});

test("prints the failing value of a point that was skipped afterwards", async () => {
  const text = await getQuickReportText({ values: 51.2 }, async (connection, jobPointId) => {
    await redoJobPoint(connection, jobPointId);
    await skipJobPoints(connection, [jobPointId], "No access");
  });

  expect(text).toContain("51.2 °C Fail");
});

test("is written in the app's language", async () => {
  const options = { source: "sensor", values: createTapValues(58.4) };

  const text = await getQuickReportText(options, (connection) => updateSettings(connection, { language: "de" }));

  expect(text).toContain("58,4 °C Bestanden");
});
