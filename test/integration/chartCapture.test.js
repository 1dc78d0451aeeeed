import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { measureJobPoint } from "../../dev/sampleData/measureJobPoint";
import { createQuickJob } from "../../src/database/jobCreation";
import { createChartCaptureStore } from "../../src/state/createChartCaptureStore";
import { CancellationError } from "../../src/utils/cancellation";
import { createTestEnvironment } from "../support/createTestEnvironment";

const TWO_RUN_POINT = { templateId: "gas-tightness", parameters: { pipeSection: "Cellar", pipeVolume: "under100" } };

async function createCaptureFixture(point = { templateId: "hot-tap" }, source = "simulated") {
  const environment = await createTestEnvironment();
  const { database, services } = environment;
  const { jobId, jobPointId } = await database.write((connection) =>
    createQuickJob(connection, { name: "Point", ...point }),
  );
  await database.write((connection) => measureJobPoint(connection, jobPointId, { values: 160, source }));
  const store = createChartCaptureStore(environment);
  store.subscribe(({ request }) => request?.onRendered({ current: "view" }));

  async function listImagePaths() {
    const rows = await database.read((connection) => connection.getAll("SELECT chart_image_path FROM recordings"));
    return rows.map((row) => row.chartImagePath);
  }

  const captureCharts = (options) => store.getState().captureMissingCharts(jobId, options);
  return { services, database, jobId, captureCharts, listImagePaths };
}

afterEach(() => jest.useRealTimers());

test("stores an image file for each timed run", async () => {
  const { services, captureCharts, listImagePaths } = await createCaptureFixture(TWO_RUN_POINT);

  await captureCharts();

  const imagePaths = await listImagePaths();
  expect(await Promise.all(imagePaths.map((path) => services.fileStorage.getSize(path)))).toEqual([70, 70]);
});

test("captures nothing for a single reading", async () => {
  const { captureCharts, listImagePaths } = await createCaptureFixture({ templateId: "general-temperature" });

  await captureCharts();

  expect(await listImagePaths()).toEqual([null]);
});

test("captures nothing for a timed run with one manual value", async () => {
  const { captureCharts, listImagePaths } = await createCaptureFixture({ templateId: "hot-tap" }, "manual");

  await captureCharts();

  expect(await listImagePaths()).toEqual([null]);
});

test("captures a manual run with a start and an end value", async () => {
  const { captureCharts, listImagePaths } = await createCaptureFixture(TWO_RUN_POINT, "manual");

  await captureCharts();

  expect(await listImagePaths()).toContainEqual(expect.any(String));
});

test("captures a chart once for concurrent calls", async () => {
  const { services, captureCharts } = await createCaptureFixture();

  await Promise.all([captureCharts(), captureCharts()]);

  expect(services.captureView).toHaveBeenCalledTimes(1);
});

test("reports its progress", async () => {
  const { captureCharts } = await createCaptureFixture(TWO_RUN_POINT);
  const onProgress = jest.fn();

  await captureCharts({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(2, 2);
});

test("can be cancelled between two charts", async () => {
  const { captureCharts } = await createCaptureFixture(TWO_RUN_POINT);
  const controller = new AbortController();

  const capture = captureCharts({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(capture).rejects.toThrow(CancellationError);
});

test("adds no chart to a finished report", async () => {
  const fixture = await createCaptureFixture();
  await finishSampleJob(fixture, fixture.jobId);

  await expect(fixture.captureCharts()).rejects.toMatchObject({ messageKey: "jobs:errors.readOnly" });
});

describe("a capture that hangs", () => {
  async function captureUntilTimeout() {
    const fixture = await createCaptureFixture();
    fixture.services.captureView.mockImplementationOnce(() => new Promise(() => {}));
    jest.useFakeTimers();
    const capture = fixture.captureCharts().catch((error) => error);
    await jest.advanceTimersByTimeAsync(20_000);
    return { ...fixture, error: await capture };
  }

  test("times out", async () => {
    const { error } = await captureUntilTimeout();

    expect(error.message).toBe("Capturing recordingId 1 timed out after 20000 ms");
  });

  test("does not block a retry", async () => {
    const { captureCharts, listImagePaths } = await captureUntilTimeout();

    await captureCharts();

    expect(await listImagePaths()).toEqual([expect.stringMatching(/^jobs\/.+\.png$/)]);
  });
});
