import { createStroke } from "../../src/domain/signatureStrokes";
import { finishJob } from "../../src/reports/finishJob";
import { storeSignatures } from "../../src/reports/signatureFiles";
import SIGNATURE_POINTS from "./signaturePoints.json";

export function createSampleSignature(overrides = {}) {
  return { role: "technician", signerName: "M. Example", strokes: [createStroke(SIGNATURE_POINTS)], ...overrides };
}

/** Signs and finishes a job that has no pending point, and returns the path of its PDF. */
export async function finishSampleJob(context, jobId, { finishedAt, signatures = [createSampleSignature()] } = {}) {
  await storeSignatures(context, jobId, signatures, finishedAt);
  return finishJob(context, jobId, { finishedAt });
}
