import { createSampleSignature } from "../../../../dev/sampleData/finishSampleJob";
import { reopenJob } from "../../../../src/database/jobs";
import { finishJob, regenerateReport } from "../../../../src/reports/finishJob";
import { storeSignatures } from "../../../../src/reports/signatureFiles";
import { saveLetterhead } from "../../../../src/state/letterhead";
import { createUniqueText, defineCommand, listFinishedJobs, listJobs } from "../model";
import { waitForTask } from "../waitForTask";
import { followRunner } from "./runnerCommands";

const listOpenJobs = (model) => listJobs(model).filter((job) => !job.report && Object.keys(job.points).length > 0);

async function measureAndSign(model, phone, { target: job, variantIndex }) {
  const pendingPoints = Object.values(job.points).filter(({ status }) => status === "pending");
  for (const [pointIndex, point] of pendingPoints.entries()) {
    await followRunner(phone, point, variantIndex + pointIndex);
  }
  const signerName = job.signerName ?? createUniqueText(model, "Signer");
  await storeSignatures(phone, job.id, [createSampleSignature({ signerName })]);
  job.signerName = signerName;
}

/** Answers the capture requests in place of ChartCaptureHost. */
function captureCharts({ chartCaptureStore }, jobId) {
  const unsubscribe = chartCaptureStore.subscribe(({ request }) => request?.onRendered({}));
  return chartCaptureStore.getState().captureMissingCharts(jobId).finally(unsubscribe);
}

export const REPORT_COMMANDS = {
  signJob: defineCommand({ weight: 2, listTargets: listOpenJobs, run: measureAndSign }),

  finishJob: defineCommand({
    weight: 5,
    listTargets: listOpenJobs,
    async run(model, phone, input) {
      const job = input.target;
      await measureAndSign(model, phone, input);
      await waitForTask(captureCharts(phone.stores, job.id));
      const pdfPath = await waitForTask(finishJob(phone, job.id));
      job.report = { html: phone.printedHtml, pdfBase64: await phone.services.fileStorage.readBase64(pdfPath) };
    },
  }),

  regenerateReport: defineCommand({
    weight: 2,
    listTargets: listFinishedJobs,
    async run(model, phone, { target: job }) {
      const pdfPath = await waitForTask(regenerateReport(phone, job.id));
      job.report.pdfBase64 = await phone.services.fileStorage.readBase64(pdfPath);
      expect(phone.printedHtml).toBe(job.report.html);
    },
  }),

  reopenJob: defineCommand({
    weight: 2,
    listTargets: listFinishedJobs,
    async run(model, phone, { target: job }) {
      await phone.write(reopenJob, job.id);
      Object.assign(job, { report: null, signerName: null, revision: job.revision + 1 });
    },
  }),

  saveLetterhead: {
    async run(model, phone) {
      const letterhead = { companyName: createUniqueText(model, "Company"), logoPath: "temporary/logo.png" };
      await phone.services.fileStorage.writeFile(letterhead.logoPath, letterhead.companyName);
      await saveLetterhead(phone, letterhead);
    },
  },
};
