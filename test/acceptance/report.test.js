import { screen } from "@testing-library/react-native";
import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createMeasuredQuickJob } from "../../dev/sampleData/sampleReportJobs";
import { FAKE_MULTIMETER } from "../../dev/fakeSensorDevices";
import { getJobRow } from "../../src/database/jobLifeCycle";
import { createTestEnvironment } from "../support/createTestEnvironment";
import { advanceTime, openScreen, pressButton, renderApp } from "../support/renderApp";
import { readReportPages } from "../support/reportText";
import { openQuickPoint } from "../support/runnerScreen";
import { signAndFinish } from "../support/signJob";

async function createMeasuredEnvironment() {
  const environment = await createTestEnvironment();
  const { jobId } = await environment.database.write((connection) => createMeasuredQuickJob(connection));
  return { ...environment, jobId };
}

function readJob({ database, jobId }) {
  return database.read((connection) => getJobRow(connection, jobId));
}

describe("acceptance 7: a mean of 62 against a targetMax of 60", () => {
  let environment;

  beforeEach(async () => {
    const point = { templateId: "general-temperature", parameters: { method: "timed", durationSec: 5 }, targetMax: 60 };
    environment = await openQuickPoint(point, { device: FAKE_MULTIMETER, isPrintingWithChromium: true });
    environment.fakeSensor.setValue("temperature", 62);
    await advanceTime(3000);
    await pressButton("Start");
    await screen.findByRole("button", { name: "Sign off" }, { timeout: 10_000, interval: 500 });
  });

  test("the result shows Fail", () => {
    expect(screen.getByText("62.0 °C on average. At most 60.0 °C is allowed.")).toBeOnTheScreen();
    expect(screen.getByText("Fail")).toBeOnTheScreen();
  });

  test("the PDF says Fail", async () => {
    await pressButton("Sign off");
    await signAndFinish();

    const [page] = await readReportPages(environment, environment.jobId);
    expect(page.text).toContain("62.0 °C Fail");
  });
});

describe("acceptance 9: finishing needs a signature", () => {
  let environment;

  beforeEach(async () => {
    environment = await createMeasuredEnvironment();
    await renderApp(environment);
    await openScreen("Signing", { jobId: environment.jobId });
    await pressButton("Finish job");
  });

  test("Finish without a signature is blocked with a message", async () => {
    expect(screen.getByText("At least one signature is required.")).toBeOnTheScreen();
    expect(await readJob(environment)).toMatchObject({ status: "signing", pdfPath: null });
  });

  test("Finish with the customer's signature shows the new PDF", async () => {
    await signAndFinish();

    const { fileStorage } = environment.services;
    const { pdfPath } = await readJob(environment);
    expect(screen.getByTestId("pdf-view")).toHaveProp("uri", fileStorage.getUri(pdfPath));
    expect(await fileStorage.readText(pdfPath)).toMatch(/^%PDF-/);
  });
});

describe("acceptance 10: sharing a finished job", () => {
  test("Share opens the system sheet with the PDF attached", async () => {
    const environment = await createMeasuredEnvironment();
    const { fileStorage, sharingService } = environment.services;
    const pdfPath = await finishSampleJob(environment, environment.jobId);
    await renderApp(environment);

    await pressButton(/Hot tap/);
    await pressButton("Share");

    const [[sharedPath, mimeType]] = sharingService.shareFile.mock.calls;
    expect(mimeType).toBe("application/pdf");
    expect(await fileStorage.readBase64(sharedPath)).toBe(await fileStorage.readBase64(pdfPath));
  });
});
