import { fireEvent, screen } from "@testing-library/react-native";
import { createMeasuredQuickJob } from "../../../dev/sampleData/sampleReportJobs";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import {
  advanceTime,
  enterText,
  openScreen,
  pressButton,
  pressButtonTwice,
  renderApp,
  restartApp,
} from "../../../test/support/renderApp";
import { capturePrintedHtml } from "../../../test/support/reportText";
import { drawSignature, signAndFinish, signAsCustomer } from "../../../test/support/signJob";
import { redoJobPoint } from "../../database/attempts";
import { saveNote } from "../../database/notes";
import { loadSignatures } from "../../reports/signatureFiles";

const UNSIGNED_MESSAGE = "At least one signature is required.";

let environment;
let jobId;
let jobPointId;

async function openSigning() {
  await renderApp(environment);
  await openScreen("Signing", { jobId });
}

beforeEach(async () => {
  environment = await createTestEnvironment();
  ({ jobId, jobPointId } = await environment.database.write((connection) =>
    createMeasuredQuickJob(connection, { source: "simulated" }),
  ));
});

describe("the signing screen", () => {
  beforeEach(openSigning);

  test("a name without strokes is no signature", async () => {
    await enterText("Printed name: Customer", "Petra Lange");
    await pressButton("Finish job");

    expect(screen.getByText(UNSIGNED_MESSAGE)).toBeOnTheScreen();
  });

  test("a cleared canvas is no signature", async () => {
    await signAsCustomer();
    await pressButton("Clear signature: Customer");
    await pressButton("Finish job");

    expect(screen.getByText(UNSIGNED_MESSAGE)).toBeOnTheScreen();
  });

  test("an accidental touch is no signature", async () => {
    await drawSignature("customer", [[300, 120]]);
    await enterText("Printed name: Customer", "Petra Lange");
    await pressButton("Finish job");

    expect(screen.getByText("This is only a dot. Sign in full, or tap Clear.")).toBeOnTheScreen();
  });

  test("strokes need a printed name", async () => {
    await signAsCustomer("  ");
    await pressButton("Finish job");

    expect(screen.getByText("Enter the name of the person who signed.")).toBeOnTheScreen();
  });

  test("clearing the strokes withdraws the request for a name", async () => {
    await drawSignature("customer");
    await pressButton("Finish job");
    await pressButton("Clear signature: Customer");

    expect(screen.queryByText("Enter the name of the person who signed.")).toBeNull();
  });

  test("strokes keep their position when the canvas is resized by a rotation", async () => {
    const resizeCanvas = (width) =>
      fireEvent(screen.getByRole("img", { name: /^Customer/ }), "layout", { nativeEvent: { layout: { width } } });
    resizeCanvas(300);
    await drawSignature("customer", [
      [30, 30],
      [270, 90],
    ]);
    resizeCanvas(500);
    await drawSignature("customer", [
      [50, 50],
      [450, 150],
    ]);
    await signAndFinish();

    const [{ strokes }] = await environment.database.read((connection) =>
      loadSignatures(connection, environment.services.fileStorage, jobId),
    );
    expect(strokes.slice(0, 2)).toEqual([expect.stringMatching(/^M60,60/), strokes[0]]);
  });

  test("leaving with unsaved strokes asks first", async () => {
    await drawSignature("customer");
    await pressButton("Back");

    expect(screen.getByText("Discard the signature?")).toBeOnTheScreen();
  });

  test("strokes survive a review that changes nothing", async () => {
    await drawSignature("customer");
    await pressButton("Review");
    await pressButton("Sign off");

    expect(screen.getByRole("img", { name: "Customer: signed" })).toBeOnTheScreen();
  });

  test("strokes are cleared after a review that changes the job", async () => {
    await drawSignature("customer");
    await pressButton("Review");
    await environment.database.write((connection) => saveNote(connection, jobPointId, "Aerator cleaned"));
    await pressButton("Sign off");

    expect(screen.getByRole("img", { name: "Customer: not signed yet" })).toBeOnTheScreen();
    expect(screen.getByText("The job has changed. Please sign again.")).toBeOnTheScreen();
  });

  test("a double tap on Finish writes one report", async () => {
    await signAsCustomer();

    const htmlParts = await capturePrintedHtml(environment, async () => {
      await pressButtonTwice("Finish job");
      await screen.findByTestId("pdf-view");
    });

    expect(htmlParts).toHaveLength(1);
  });

  test("Finish captures a missing chart for the report", async () => {
    const [html] = await capturePrintedHtml(environment, signAndFinish);

    expect(html).toContain("data:image/png;base64,");
  });
});

describe("a print that times out", () => {
  let warningSpy;

  beforeEach(async () => {
    warningSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
    jest.spyOn(environment.services.printService, "printToFile").mockReturnValueOnce(new Promise(() => {}));
    await openSigning();
    await signAsCustomer();
    await pressButton("Finish job");
    await advanceTime(100_000);
  });

  afterEach(() => warningSpy.mockRestore());

  test("is explained", () => {
    expect(screen.getByText(/The report could not be written. The signatures are kept./)).toBeOnTheScreen();
  });

  test("can be retried", async () => {
    await pressButton("Retry finishing");

    expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
  });

  test("leaves the signature on the canvas after a restart", async () => {
    await restartApp(environment);
    await openScreen("Signing", { jobId });

    expect(screen.getByRole("img", { name: "Customer: signed" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Printed name: Customer")).toHaveDisplayValue("Petra Lange");
  });
});

test("a job with an open point offers no canvas", async () => {
  await environment.database.write((connection) => redoJobPoint(connection, jobPointId));

  await openSigning();

  expect(screen.getByText("Not ready to sign")).toBeOnTheScreen();
  expect(screen.queryByText("Sign here")).toBeNull();
});
