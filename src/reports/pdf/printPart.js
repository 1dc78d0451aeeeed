import { PDFDict, PDFName } from "@cantoo/pdf-lib";
import { raceWithCancellation, throwIfCancelled } from "../../utils/cancellation";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { memoizeByKey } from "../../utils/memoizeByKey";
import { withTimeout } from "../../utils/withTimeout";
import { loadPdf } from "./loadPdf";
import { PAGE_MARGINS_PT } from "./pageLayout";

const PRINT_TIMEOUT_MS = 90_000;

// Concurrent calls of expo-print can hang.
const getPrintQueue = memoizeByKey(createTaskQueue);

function isFont(object) {
  return object instanceof PDFDict && object.get(PDFName.Type) === PDFName.Font;
}

/** Prints `html` to `outputPath`, checks the PDF and returns its page count. */
export async function printPart({ printService, fileStorage }, html, outputPath, signal) {
  throwIfCancelled(signal);
  const enqueuePrint = getPrintQueue(printService);
  const printPromise = enqueuePrint(() =>
    withTimeout(
      printService.printToFile(html, outputPath, PAGE_MARGINS_PT),
      PRINT_TIMEOUT_MS,
      `Printing ${outputPath}`,
    ),
  );
  // A print cannot be stopped, so on cancellation it stays in the queue and only the wait for it ends.
  await raceWithCancellation(printPromise, signal);
  const pdf = await loadPdf(fileStorage, outputPath);
  // A WebView that fails to load the HTML reports no error and prints a page without text, which has no font.
  const hasText = pdf.context.enumerateIndirectObjects().some(([, object]) => isFont(object));
  if (!hasText || pdf.getPageCount() === 0) {
    throw new Error(`Printed part is blank: ${outputPath}`);
  }
  return pdf.getPageCount();
}
