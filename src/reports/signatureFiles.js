import { getTimestamp } from "../database/getTimestamp";
import { listSignatures, replaceSignatures } from "../database/signatures";
import { buildSignatureSvg, parseSignatureSvg } from "../domain/signatureStrokes";
import { withNewJobFiles } from "../domain/withNewJobFiles";
import palette from "../theme/palette.json";

/** Returns the job's signature rows with their `strokes`. */
export async function loadSignatures(connection, fileStorage, jobId) {
  const signatures = await listSignatures(connection, jobId);
  const addStrokes = async (signature) => ({
    ...signature,
    strokes: parseSignatureSvg(await fileStorage.readText(signature.svgPath)),
  });
  return Promise.all(signatures.map(addStrokes));
}

function isSameSignature(first, second) {
  const isSameSigner = first.role === second.role && first.signerName === second.signerName;
  return isSameSigner && first.strokes.join() === second.strokes.join();
}

/** Makes `drafts` (`{ role, signerName, strokes }`) the job's signatures. An unchanged one keeps its file and date. */
export async function storeSignatures({ services, database }, jobId, drafts, signedAt = getTimestamp()) {
  const storedSignatures = await database.read((connection) => loadSignatures(connection, services.fileStorage, jobId));

  async function writeSignature({ role, signerName, strokes }, svgPath) {
    await services.fileStorage.writeFile(svgPath, buildSignatureSvg(strokes, palette.fixed.signature));
    return { role, signerName, svgPath, signedAt };
  }

  await withNewJobFiles(services, jobId, async (createPath) => {
    const signatures = [];
    for (const draft of drafts) {
      const storedSignature = storedSignatures.find((signature) => isSameSignature(signature, draft));
      signatures.push(storedSignature ?? (await writeSignature(draft, createPath("signature", "svg"))));
    }
    await database.write((connection) => replaceSignatures(connection, jobId, signatures));
  });
}
