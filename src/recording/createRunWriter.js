import { appendSamples, finishRecording } from "../database/recordings";
import { assessRecording } from "../procedures/assessRecording";
import { createTaskQueue } from "../utils/createTaskQueue";

/**
 * Stores the growing recordings that `getRecordings` returns. A sample counts as stored only once its transaction is
 * committed, so a write that fails leaves its samples for the next one.
 */
export function createRunWriter({ database, procedure, getRecordings }) {
  const enqueue = createTaskQueue();
  const storedCounts = new Map(getRecordings().map(({ id, samples }) => [id, samples.length]));

  function getBatches() {
    return getRecordings().map(({ id, samples, gaps }) => ({ id, samples: samples.slice(storedCounts.get(id)), gaps }));
  }

  async function appendBatches(connection, batches) {
    for (const batch of batches) {
      await appendSamples(connection, batch.id, batch);
    }
  }

  function markStored(batches) {
    batches.forEach(({ id, samples }) => storedCounts.set(id, storedCounts.get(id) + samples.length));
  }

  async function flushSamples() {
    const batches = getBatches().filter(({ samples }) => samples.length > 0);
    if (batches.length > 0) {
      await database.write((connection) => appendBatches(connection, batches), { isSilent: true });
      markStored(batches);
    }
  }

  async function finishRecordings() {
    const batches = getBatches();
    await database.write(async (connection) => {
      await appendBatches(connection, batches);
      for (const recording of getRecordings()) {
        const isPartial = recording.samples.length === 0 || assessRecording(procedure, recording).isPartial;
        await finishRecording(connection, recording.id, { isPartial });
      }
    });
    markStored(batches);
  }

  return { flushSamples: () => enqueue(flushSamples), finishRecordings: () => enqueue(finishRecordings) };
}
