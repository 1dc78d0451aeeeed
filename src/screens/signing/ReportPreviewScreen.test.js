import { fireEvent, screen } from "@testing-library/react-native";
import { finishSampleJob } from "../../../dev/sampleData/finishSampleJob";
import { createSampleCustomer } from "../../../dev/sampleData/sampleBuildings";
import { createMeasuredQuickJob } from "../../../dev/sampleData/sampleReportJobs";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { openScreen, pressButton, renderApp, waitUntilSettled } from "../../../test/support/renderApp";
import { attachCustomer } from "../../database/jobs";

let environment;
let jobId;
let pdfPath;

beforeEach(async () => {
  environment = await createTestEnvironment();
  ({ jobId } = await environment.database.write((connection) => createMeasuredQuickJob(connection)));
  pdfPath = await finishSampleJob(environment, jobId);
});

async function openReportPreview() {
  await renderApp(environment);
  await openScreen("ReportPreview", { jobId });
}

function getJobPdfUris() {
  const { listFiles, getUri } = environment.services.fileStorage;
  return listFiles("jobs")
    .filter((path) => path.endsWith(".pdf"))
    .map(getUri);
}

function attachContacts(contacts) {
  return environment.database.write(async (connection) =>
    attachCustomer(connection, jobId, await createSampleCustomer(connection, { contacts })),
  );
}

test("E-mail opens a filled-in message", async () => {
  await attachContacts([{ name: "Caretaker" }, { name: "Petra Lange", email: "lange@example.com" }]);
  await openReportPreview();

  await pressButton("E-mail");

  expect(environment.services.mailService.composeMail).toHaveBeenCalledWith({
    recipients: ["lange@example.com"],
    subject: expect.stringMatching(/^Measurement report 20270112-\w{6}: Hot tap, Kirchweg 21$/),
    body: expect.stringContaining("12 January 2027"),
    attachmentPath: expect.stringMatching(/\/Hot tap Kirchweg 21 20270112-\w{6}\.pdf$/),
  });
});

test("E-mail goes to the contact that is chosen among several", async () => {
  await attachContacts([
    { name: "Petra Lange", email: "lange@example.com" },
    { name: "Jonas Brandt", email: "brandt@example.com" },
  ]);
  await openReportPreview();

  await pressButton("E-mail");
  await pressButton(/Jonas Brandt/);

  expect(environment.services.mailService.composeMail).toHaveBeenCalledWith(
    expect.objectContaining({ recipients: ["brandt@example.com"] }),
  );
});

test.each([
  ["Share", "Sharing is not available on this device. The report stays in the archive."],
  ["E-mail", "No mail app is set up on this device. Use Share instead. The report stays in the archive."],
])("%s says when it is unavailable", async (buttonName, expectedMessage) => {
  environment.simulatedDevice.setState({ isSharingAvailable: false });
  await openReportPreview();

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("shows the new file after Regenerate", async () => {
  await openReportPreview();

  await pressButton("Regenerate");

  expect(screen.getByTestId("pdf-view").props.uri).not.toContain(pdfPath);
  expect(getJobPdfUris()).toEqual([screen.getByTestId("pdf-view").props.uri]);
});

test("regenerates a missing PDF", async () => {
  await environment.services.fileStorage.remove(pdfPath);

  await openReportPreview();

  const { props } = await screen.findByTestId("pdf-view");
  expect(getJobPdfUris()).toEqual([props.uri]);
});

test("offers to write an unreadable PDF again", async () => {
  await openReportPreview();
  fireEvent(await screen.findByTestId("pdf-view"), "error");
  await waitUntilSettled();

  await pressButton("Write it again");

  expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
});
