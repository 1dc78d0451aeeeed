import { UserFacingError } from "../domain/UserFacingError";
import { refreshJobStatus } from "./jobLifeCycle";

export function listSignatures(connection, jobId) {
  return connection.getAll("SELECT * FROM signatures WHERE job_id = ? ORDER BY role DESC", [jobId]);
}

/** Replaces the job's signatures with `signatures` (`{ role, signerName, svgPath, signedAt }`). */
export async function replaceSignatures(connection, jobId, signatures) {
  const status = await refreshJobStatus(connection, jobId);
  if (status !== "signing") {
    throw new Error(`Cannot sign a job with status ${status}, jobId: ${jobId}`);
  }
  const previousRows = await connection.getAll("DELETE FROM signatures WHERE job_id = ? RETURNING svg_path", [jobId]);
  previousRows
    .filter((row) => signatures.every((signature) => signature.svgPath !== row.svgPath))
    .forEach((row) => connection.removeFileAfterCommit(row.svgPath));
  const rows = signatures.map(({ role, signerName, svgPath, signedAt }) => ({
    jobId,
    role,
    signerName,
    svgPath,
    signedAt,
  }));
  await connection.insertRows("signatures", rows);
}

/** Every edit of a job deletes its signatures, so unchanged `signatures` prove that the job is still as it was read. */
export async function assertSignaturesUnchanged(connection, jobId, signatures) {
  const joinPaths = (rows) => rows.map((row) => row.svgPath).join();
  if (joinPaths(await listSignatures(connection, jobId)) !== joinPaths(signatures)) {
    throw new UserFacingError(`Job changed while its report was written, jobId: ${jobId}`, {
      messageKey: "signing:errors.changedWhileWriting",
    });
  }
}
