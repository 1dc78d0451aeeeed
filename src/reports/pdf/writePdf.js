import { TEMPORARY_DIRECTORY } from "../../domain/filePaths";
import { mergeParts } from "./mergeParts";
import { printPart } from "./printPart";
import { serializeMarkup, splitIntoParts } from "./reportParts";

async function printParts(services, report, workDirectory, { signal, onProgress }) {
  const parts = await splitIntoParts(services.fileStorage, report.blocks);
  const partPaths = parts.map((blocks, partIndex) => `${workDirectory}/part-${partIndex}.pdf`);
  // Building the blocks and merging the parts count as one step each.
  const reportProgress = (printedCount) => onProgress?.({ fraction: (printedCount + 1) / (parts.length + 2) });
  reportProgress(0);
  let pageCount = 0;
  for (const [partIndex, blocks] of parts.entries()) {
    const html = await serializeMarkup(services.fileStorage, report.renderPart(blocks));
    pageCount += await printPart(services, html, partPaths[partIndex], signal);
    reportProgress(partIndex + 1);
  }
  return { partPaths, pageCount };
}

/**
 * Writes a result of `buildReport` as a PDF. `outputPath` appears only once the file is complete.
 * `options` are `{ signal, onProgress }`, both optional.
 */
export async function writePdf(services, report, outputPath, options = {}) {
  const { fileStorage, createId } = services;
  const workDirectory = `${TEMPORARY_DIRECTORY}/report-${createId()}`;
  const mergedPath = `${workDirectory}/merged.pdf`;
  try {
    const { partPaths, pageCount } = await printParts(services, report, workDirectory, options);
    await mergeParts(fileStorage, {
      partPaths,
      outputPath: mergedPath,
      metadata: report.metadata,
      getFooterText: (pageNumber) => report.getFooterText(pageNumber, pageCount),
      signal: options.signal,
    });
    await fileStorage.move(mergedPath, outputPath);
  } finally {
    await fileStorage.remove(workDirectory);
  }
}
