/**
 * What the app has confirmed to the user. Only ids and the printed report come from the app.
 *
 * @typedef {object} Model
 * @property {Object<string, { id: string, kind: string, name: string, parentId?: string, buildingId?: string }>} records
 *   Customers, buildings, nodes and points, as one tree.
 * @property {Object<string, object>} jobs
 * @property {{ bytes: Uint8Array, jobs: object } | null} backup The last backup file and the jobs that it holds.
 */

/** @returns {Model} */
export function createModel() {
  return { records: {}, jobs: {}, backup: null, textCount: 0 };
}

export function createJobModel(id, fields) {
  return { id, ...fields, points: {}, signerName: null, revision: 1, report: null };
}

export function addJobPointModel(job, id) {
  job.points[id] = { id, jobId: job.id, status: "pending", skipReason: null, note: null, photos: [], attempts: {} };
}

export function createUniqueText(model, prefix) {
  return `${prefix} ${++model.textCount}`;
}

export function pickItem(items, index) {
  return items[index % items.length];
}

export function listRecords(model, ...kinds) {
  return Object.values(model.records).filter(({ kind }) => kinds.includes(kind));
}

export function listJobs(model) {
  return Object.values(model.jobs);
}

export function listFinishedJobs(model) {
  return listJobs(model).filter((job) => job.report);
}

export function listJobPoints(model, ...statuses) {
  const points = listJobs(model).flatMap((job) => Object.values(job.points));
  return points.filter(({ status }) => statuses.includes(status));
}

/** Returns a CommandDefinition whose `run` also receives one of `listTargets(model)` as `target`. */
export function defineCommand({ listTargets, run, ...definition }) {
  return {
    ...definition,
    isEnabled: (model) => listTargets(model).length > 0,
    run: (model, phone, input) =>
      run(model, phone, { ...input, target: pickItem(listTargets(model), input.targetIndex) }),
  };
}
