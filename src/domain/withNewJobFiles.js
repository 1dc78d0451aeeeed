import { getJobDirectory } from "./filePaths";

/**
 * Runs `operation(createPath)`, where `createPath(baseName, extension)` returns a new path in the job's directory. If
 * `operation` fails, the files at those paths are removed.
 */
export async function withNewJobFiles({ fileStorage, createId }, jobId, operation) {
  const paths = [];

  function createPath(baseName, extension) {
    const path = `${getJobDirectory(jobId)}/${baseName}-${createId()}.${extension}`;
    paths.push(path);
    return path;
  }

  try {
    return await operation(createPath);
  } catch (error) {
    await Promise.allSettled(paths.map((path) => fileStorage.remove(path)));
    throw error;
  }
}
