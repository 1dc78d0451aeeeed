import { PDFDict, PDFName } from "@cantoo/pdf-lib";
import { loadPdf } from "./loadPdf";
import { PAGE_MARGINS_PT } from "./pageLayout";

const PRINT_TIMEOUT_MS = 90_000;

async function printWithTimeout(printService, html, outputPath) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`Printing ${outputPath} timed out after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
  });
  try {
    await Promise.race([printService.printToFile(html, outputPath, PAGE_MARGINS_PT), timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}

function isFont(object) {
  return object instanceof PDFDict && object.get(PDFName.Type) === PDFName.Font;
}

/** Prints `html` to `outputPath`, checks the PDF and returns its page count. */
export async function printPart({ printService, fileStorage }, html, outputPath) {
  await printWithTimeout(printService, html, outputPath);
  const pdf = await loadPdf(fileStorage, outputPath);
  // A WebView that fails to load the HTML reports no error and prints a page without text, which has no font.
  const hasText = pdf.context.enumerateIndirectObjects().some(([, object]) => isFont(object));
  if (!hasText || pdf.getPageCount() === 0) {
    throw new Error(`Printed part is blank: ${outputPath}`);
  }
  return pdf.getPageCount();
}
