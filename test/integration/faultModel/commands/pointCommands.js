import { redoJobPoint } from "../../../../src/database/attempts";
import { addPointToJob } from "../../../../src/database/jobPointAddition";
import { getJobPoint } from "../../../../src/database/jobPoints";
import { restoreSkippedJobPoints, skipJobPoints } from "../../../../src/database/jobPointSkipping";
import { saveNote } from "../../../../src/database/notes";
import { deletePhoto, listPhotos } from "../../../../src/database/photos";
import { savePhoto } from "../../../../src/recording/savePhoto";
import { addJobPointModel, createUniqueText, defineCommand, listJobPoints, pickItem } from "../model";
import { POINT_FIELDS } from "../procedureCases";

const listAllPoints = (model) => listJobPoints(model, "pending", "done", "skipped");

/** An edit clears the job's signatures. Its targets include the points of finished jobs, where the app must refuse it. */
function definePointEdit({ run, ...definition }) {
  return defineCommand({
    ...definition,
    async run(model, phone, { target, variantIndex }) {
      const point = phone.getRunnerState() ? phone.runner.point : target;
      await run(model, phone, { point, variantIndex });
      model.jobs[point.jobId].signerName = null;
    },
  });
}

export const POINT_COMMANDS = {
  saveNote: definePointEdit({
    weight: 2,
    keepsRunnerOpen: true,
    listTargets: listAllPoints,
    async run(model, phone, { point }) {
      const note = createUniqueText(model, "Note");
      await phone.write(saveNote, point.id, note);
      point.note = note;
    },
  }),

  addPhoto: definePointEdit({
    weight: 3,
    keepsRunnerOpen: true,
    listTargets: listAllPoints,
    async run(model, phone, { point }) {
      const sourceUri = createUniqueText(model, "Photo");
      await savePhoto(phone, point.id, sourceUri);
      point.photos.push(sourceUri);
    },
  }),

  deletePhoto: definePointEdit({
    listTargets: (model) => listAllPoints(model).filter(({ photos }) => photos.length > 0),
    async run(model, phone, { point }) {
      const [firstPhoto] = await phone.read(listPhotos, point.id);
      await phone.write(deletePhoto, firstPhoto.id);
      point.photos.shift();
    },
  }),

  addPointToJob: definePointEdit({
    keepsRunnerOpen: true,
    listTargets: listAllPoints,
    async run(model, phone, { point, variantIndex }) {
      const { locationPath } = await phone.read(getJobPoint, point.id);
      const fields = { ...pickItem(POINT_FIELDS, variantIndex), name: createUniqueText(model, "Point"), locationPath };
      addJobPointModel(model.jobs[point.jobId], await phone.write(addPointToJob, point.jobId, fields));
    },
  }),

  skipPoint: definePointEdit({
    weight: 4,
    keepsRunnerOpen: true,
    listTargets: (model) => listJobPoints(model, "pending"),
    async run(model, phone, { point }) {
      const skipReason = createUniqueText(model, "Reason");
      await phone.closeRunner();
      await phone.write(skipJobPoints, [point.id], skipReason);
      Object.assign(point, { status: "skipped", skipReason });
    },
  }),

  restorePoint: definePointEdit({
    weight: 3,
    listTargets: (model) => listJobPoints(model, "skipped"),
    async run(model, phone, { point }) {
      await phone.write(restoreSkippedJobPoints, [point.id]);
      Object.assign(point, { status: "pending", skipReason: null });
    },
  }),

  redoPoint: definePointEdit({
    weight: 4,
    listTargets: (model) => listJobPoints(model, "done", "skipped"),
    async run(model, phone, { point }) {
      await phone.write(redoJobPoint, point.id);
      Object.assign(point, { status: "pending", skipReason: null });
    },
  }),
};
