import { createSampleSignature, finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { createMeasuredQuickJob } from "../../dev/sampleData/sampleReportJobs";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { redoJobPoint } from "../database/attempts";
import { loadSignatures, storeSignatures } from "./signatureFiles";

let environment;
let ids;

const storeSignature = (overrides, signedAt) =>
  storeSignatures(environment, ids.jobId, [createSampleSignature(overrides)], signedAt);
const readSignatures = () =>
  environment.database.read((connection) => loadSignatures(connection, environment.services.fileStorage, ids.jobId));

beforeEach(async () => {
  environment = await createTestEnvironment();
  ids = await environment.database.write((connection) => createMeasuredQuickJob(connection));
});

test("a stored signature is loaded with its strokes", async () => {
  await storeSignature({ strokes: ["M10,20L300,120"] });

  expect(await readSignatures()).toMatchObject([
    { role: "technician", signerName: "M. Example", strokes: ["M10,20L300,120"] },
  ]);
});

test("an unchanged signature keeps its date when it is stored again", async () => {
  await storeSignature({}, "2027-01-12T09:41:00.000Z");
  await storeSignature({}, "2027-01-13T08:00:00.000Z");

  expect(await readSignatures()).toMatchObject([{ signedAt: "2027-01-12T09:41:00.000Z" }]);
});

test("a replaced signature leaves no file", async () => {
  await storeSignature({ role: "technician" });
  await storeSignature({ role: "customer" });

  expect(environment.services.fileStorage.listFiles()).toHaveLength(1);
});

test("a failed write leaves no file", async () => {
  environment.simulatedDevice.setState({ isWritingFailing: true });

  await expect(storeSignature()).rejects.toThrow("isWritingFailing");
  expect(environment.services.fileStorage.listFiles()).toEqual([]);
});

test("a job with a pending point cannot be signed", async () => {
  await environment.database.write((connection) => redoJobPoint(connection, ids.jobPointId));

  await expect(storeSignature()).rejects.toThrow("Cannot sign a job with status in_progress");
});

test("a finished job cannot be signed again", async () => {
  await finishSampleJob(environment, ids.jobId);

  await expect(storeSignature({ signerName: "Someone else" })).rejects.toThrow("read-only");
});
