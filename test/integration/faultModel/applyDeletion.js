import { listJobs } from "./model";

function removeSubtree(model, recordId) {
  delete model.records[recordId];
  const children = Object.values(model.records).filter(({ parentId }) => parentId === recordId);
  children.forEach(({ id }) => removeSubtree(model, id));
}

function hasConfirmedData({ status, note, photos, attempts }) {
  const hasInput = ({ stepAnswers, sampleCounts }) => Object.values({ ...stepAnswers, ...sampleCounts }).some(Boolean);
  return status !== "pending" || note !== null || photos.length > 0 || Object.values(attempts).some(hasInput);
}

/** A deletion may take job points without confirmed data with it, and jobs that have no other points. */
async function acceptJobPointRemovals(model, phone) {
  const rows = await phone.read((connection) =>
    connection.getAll("SELECT id FROM job_points UNION SELECT id FROM jobs"),
  );
  const isRemoved = ({ id }) => rows.every((row) => row.id !== id);
  for (const job of listJobs(model).filter(({ isQuick }) => !isQuick)) {
    const removedPoints = Object.values(job.points).filter((point) => isRemoved(point) && !hasConfirmedData(point));
    removedPoints.forEach(({ id }) => delete job.points[id]);
    if (isRemoved(job) && Object.keys(job.points).length === 0) {
      delete model.jobs[job.id];
    }
  }
}

/** Applies the confirmed deletion of a building, node or point to the model. */
export function applyDeletion(model, phone, recordId) {
  removeSubtree(model, recordId);
  return acceptJobPointRemovals(model, phone);
}
