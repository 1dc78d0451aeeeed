import { createFollowUpJob, createPlannedJob, createQuickJob } from "../../../../src/database/jobCreation";
import { listJobPoints } from "../../../../src/database/jobPoints";
import { attachCustomer, deleteJob } from "../../../../src/database/jobs";
import {
  addJobPointModel,
  createJobModel,
  createUniqueText,
  defineCommand,
  listFinishedJobs,
  listJobs,
  listRecords,
  pickItem,
} from "../model";
import { POINT_FIELDS } from "../procedureCases";

async function addJobModel(model, phone, jobId, fields) {
  model.jobs[jobId] = createJobModel(jobId, fields);
  const jobPoints = await phone.read(listJobPoints, jobId);
  jobPoints.forEach(({ id }) => addJobPointModel(model.jobs[jobId], id));
}

export const JOB_COMMANDS = {
  createQuickJob: {
    weight: 3,
    async run(model, phone, { variantIndex }) {
      const point = { ...pickItem(POINT_FIELDS, variantIndex), name: createUniqueText(model, "Point") };
      const { jobId } = await phone.write(createQuickJob, point);
      await addJobModel(model, phone, jobId, { isQuick: true });
    },
  },

  createPlannedJob: defineCommand({
    weight: 2,
    listTargets: (model) => listRecords(model, "building"),
    async run(model, phone, { target }) {
      await addJobModel(model, phone, await phone.write(createPlannedJob, { buildingId: target.id }));
    },
  }),

  createFollowUpJob: defineCommand({
    listTargets: listFinishedJobs,
    async run(model, phone, { target: { id, isQuick, customerId } }) {
      await addJobModel(model, phone, await phone.write(createFollowUpJob, id), { isQuick, customerId });
    },
  }),

  attachCustomer: defineCommand({
    weight: 2,
    listTargets: (model) =>
      listRecords(model, "customer").length > 0 ? listJobs(model).filter((job) => job.isQuick) : [],
    async run(model, phone, { target: job, variantIndex }) {
      const customerId = pickItem(listRecords(model, "customer"), variantIndex).id;
      await phone.write(attachCustomer, job.id, customerId);
      if (!job.report && customerId !== job.customerId) {
        job.signerName = null;
      }
      job.customerId = customerId;
    },
  }),

  deleteJob: defineCommand({
    listTargets: listJobs,
    async run(model, phone, { target }) {
      await phone.write(deleteJob, target.id);
      delete model.jobs[target.id];
    },
  }),
};
