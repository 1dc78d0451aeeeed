import { getJobDirectory } from "../domain/filePaths";

/** Runs `operation(createPath)`, and removes the files at the paths that it created if it fails. */
export async function withNewJobFiles({ fileStorage, createId }, jobId, operation) {
  const paths = [];
  try {
    return await operation((baseName, extension) => {
      paths.push(`${getJobDirectory(jobId)}/${baseName}-${createId()}.${extension}`);
      return paths.at(-1);
    });
  } catch (error) {
    await Promise.allSettled(paths.map((path) => fileStorage.remove(path)));
    throw error;
  }
}
