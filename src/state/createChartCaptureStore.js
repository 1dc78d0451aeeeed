import { createStore } from "zustand/vanilla";
import { getChartData, listUncapturedRecordings, saveChartImagePath } from "../database/chartImages";
import { getJobDirectory, TEMPORARY_DIRECTORY } from "../domain/filePaths";
import { throwIfCancelled } from "../utils/cancellation";
import { createTaskQueue } from "../utils/createTaskQueue";
import { withTimeout } from "../utils/withTimeout";

const CAPTURE_TIMEOUT_MS = 20_000;

/**
 * Turns recordings into the chart images of the report, one at a time. ChartCaptureHost renders `request.chartData`
 * and passes its view to `request.onRendered`.
 */
export function createChartCaptureStore({ services, database }) {
  const { createId, fileStorage } = services;
  const enqueue = createTaskQueue();
  const store = createStore(() => ({
    request: null,
    /** Captures the images that a job lacks. `options` are an abort `signal` and `onProgress(doneCount, totalCount)`. */
    captureMissingCharts: (jobId, options = {}) => enqueue(() => captureCharts(jobId, options)),
  }));

  async function writeChartImage(chartData, outputPath) {
    const viewRef = await new Promise((onRendered) =>
      store.setState({ request: { outputPath, chartData, onRendered } }),
    );
    await services.captureView(viewRef, outputPath);
  }

  async function captureChart(jobId, recording) {
    const chartData = await database.read((connection) => getChartData(connection, recording));
    const fileName = `chart-${createId()}.png`;
    // A capture that completes after its timeout leaves its file where the next start removes it.
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${fileName}`;
    const imagePath = `${getJobDirectory(jobId)}/${fileName}`;
    try {
      await withTimeout(
        writeChartImage(chartData, temporaryPath),
        CAPTURE_TIMEOUT_MS,
        `Capturing recordingId ${recording.id}`,
      );
      await fileStorage.move(temporaryPath, imagePath);
      await database.write((connection) => saveChartImagePath(connection, recording, imagePath), { isSilent: true });
    } catch (error) {
      await fileStorage.remove(imagePath);
      throw error;
    } finally {
      store.setState({ request: null });
    }
  }

  async function captureCharts(jobId, { signal, onProgress }) {
    const recordings = await database.read((connection) => listUncapturedRecordings(connection, jobId));
    for (const [index, recording] of recordings.entries()) {
      throwIfCancelled(signal);
      await captureChart(jobId, recording);
      onProgress?.(index + 1, recordings.length);
    }
  }

  return store;
}
