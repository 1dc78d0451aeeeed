import { createSampleSignature, finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createSampleCustomer } from "../../dev/sampleData/sampleBuildings";
import { createMeasuredQuickJob } from "../../dev/sampleData/sampleReportJobs";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { capturePrintedHtml, capturePrintedText } from "../../test/support/reportText";
import { getJobRow } from "../database/jobLifeCycle";
import { attachCustomer, reopenJob } from "../database/jobs";
import { saveNote } from "../database/notes";
import { updateSettings } from "../database/settings";
import { ensureReportFile, finishJob, regenerateReport } from "./finishJob";
import { storeSignatures } from "./signatureFiles";

let environment;
let fileStorage;
let jobId;
let jobPointId;

const readJob = () => environment.database.read((connection) => getJobRow(connection, jobId));
const listPdfFiles = () => fileStorage.listFiles().filter((path) => path.endsWith(".pdf"));

async function setLogo(logoPath, content) {
  await fileStorage.writeFile(logoPath, content);
  await environment.database.write((connection) => updateSettings(connection, { logoPath }));
}

function writeDuringNextPrint(operation) {
  const { printService } = environment.services;
  const { printToFile } = printService;
  jest.spyOn(printService, "printToFile").mockImplementationOnce(async (...parameters) => {
    await environment.database.write(operation);
    await printToFile(...parameters);
  });
}

beforeEach(async () => {
  environment = await createTestEnvironment();
  fileStorage = environment.services.fileStorage;
  ({ jobId, jobPointId } = await environment.database.write((connection) => createMeasuredQuickJob(connection)));
});

test("a job without a signature is not finished", async () => {
  await expect(finishJob(environment, jobId)).rejects.toMatchObject({ messageKey: "signing:errors.unsigned" });
});

describe("a signed job", () => {
  beforeEach(() => storeSignatures(environment, jobId, [createSampleSignature()]));

  test("is finished with the PDF that was written", async () => {
    await finishJob(environment, jobId);

    expect(await readJob()).toMatchObject({ status: "finished", pdfPath: listPdfFiles()[0] });
  });

  test("gets one report from two concurrent calls", async () => {
    const finishTwice = () => Promise.all([finishJob(environment, jobId), finishJob(environment, jobId)]);

    expect(await capturePrintedHtml(environment, finishTwice)).toHaveLength(1);
  });

  test("is not finished if it changes during the print", async () => {
    writeDuringNextPrint((connection) => saveNote(connection, jobPointId, "Added late"));

    await expect(finishJob(environment, jobId)).rejects.toThrow("Job changed while its report was written");
    expect(listPdfFiles()).toEqual([]);
  });

  describe("whose print fails", () => {
    beforeEach(async () => {
      await setLogo("letterhead/logo.png", "logo");
      environment.simulatedDevice.setState({ isPrintingFailing: true });
      await expect(finishJob(environment, jobId)).rejects.toThrow("isPrintingFailing");
      environment.simulatedDevice.setState({ isPrintingFailing: false });
    });

    test("stays in signing", async () => {
      expect(await readJob()).toMatchObject({ status: "signing", pdfPath: null, reportNumber: null });
    });

    test("keeps only its signature file", () => {
      expect(fileStorage.listFiles("jobs")).toEqual([expect.stringMatching(/signature-.*\.svg$/)]);
    });

    test("is finished by a retry", async () => {
      await finishJob(environment, jobId);

      expect(await readJob()).toMatchObject({ status: "finished" });
    });
  });
});

describe("a finished job", () => {
  let signedHtml;
  let signedPdfPath;

  beforeEach(async () => {
    await setLogo("letterhead/old.png", "old logo");
    signedHtml = await capturePrintedHtml(environment, () => finishSampleJob(environment, jobId));
    signedPdfPath = (await readJob()).pdfPath;
  });

  const changeSettings = (changes) => environment.database.write((connection) => updateSettings(connection, changes));

  test.each([
    ["the company is renamed", () => changeSettings({ companyName: "Renamed" })],
    ["the language changes", () => changeSettings({ language: "de" })],
    ["the logo is replaced", () => fileStorage.remove("letterhead").then(() => setLogo("letterhead/new.png", "new"))],
    [
      "the time zone changes",
      () =>
        jest
          .spyOn(environment.services.systemSettings, "getLocale")
          .mockReturnValue({ languageTag: "en-GB", timeZone: "Asia/Tokyo" }),
    ],
    [
      "a customer is attached",
      () =>
        environment.database.write(async (connection) =>
          attachCustomer(connection, jobId, await createSampleCustomer(connection)),
        ),
    ],
  ])("regenerates with the same content after %s", async (description, applyChange) => {
    await applyChange();

    expect(await capturePrintedHtml(environment, () => regenerateReport(environment, jobId))).toEqual(signedHtml);
  });

  test("has only the new PDF after Regenerate", async () => {
    const pdfPath = await regenerateReport(environment, jobId);

    expect(listPdfFiles()).toEqual([pdfPath]);
  });

  test("keeps the old PDF if Regenerate fails", async () => {
    environment.simulatedDevice.setState({ isPrintingFailing: true });

    await expect(regenerateReport(environment, jobId)).rejects.toThrow("isPrintingFailing");
    expect(listPdfFiles()).toEqual([signedPdfPath]);
  });

  test("has no PDF if it is reopened during Regenerate", async () => {
    writeDuringNextPrint((connection) => reopenJob(connection, jobId));

    await expect(regenerateReport(environment, jobId)).rejects.toThrow("Job changed while its report was written");
    expect(listPdfFiles()).toEqual([]);
  });

  test("is not printed again while its PDF exists", async () => {
    expect(await ensureReportFile(environment, jobId)).toBe(signedPdfPath);
  });

  test("gets a missing PDF back", async () => {
    await fileStorage.remove(signedPdfPath);

    const pdfPath = await ensureReportFile(environment, jobId);

    expect(listPdfFiles()).toEqual([pdfPath]);
  });

  test("carries the next revision after Reopen", async () => {
    await environment.database.write((connection) => reopenJob(connection, jobId));

    expect(await capturePrintedText(environment, () => finishSampleJob(environment, jobId))).toContain("Revision 2");
  });
});
