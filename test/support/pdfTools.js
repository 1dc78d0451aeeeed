import { execFileSync } from "node:child_process";
import { addPageMargins } from "../../src/services/addPageMargins";

const ONE_PAGE_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources <</Font <</F1 5 0 R>>>>>> endobj
4 0 obj <</Length 39>> stream
BT /F1 12 Tf 72 770 Td (Stand-in) Tj ET
endstream endobj
5 0 obj <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> endobj
trailer <</Root 1 0 R /Size 6>>
%%EOF`;

// Playwright and pdf.js run in a child process, where Jest's module system and fake timers do not affect them.
function runCommand(scriptName, input) {
  return execFileSync(process.execPath, [`test/support/${scriptName}`], { input, maxBuffer: Infinity });
}

/** A PrintService that prints with Chromium, for tests that read the PDF. */
export function createChromiumPrintService(fileStorage) {
  return {
    printToFile: (html, outputPath, marginsPt) =>
      fileStorage.writeFile(outputPath, runCommand("printHtmlCommand.js", addPageMargins(html, marginsPt))),
  };
}

/** A PrintService that writes the same one-page PDF for any HTML. */
export function createFakePrintService(fileStorage) {
  return { printToFile: (html, outputPath) => fileStorage.writeFile(outputPath, ONE_PAGE_PDF) };
}

/** Returns `{ text, imageCount, widthPt, heightPt }` for each page of a PDF. */
export function readPdfPages(pdfBytes) {
  return JSON.parse(runCommand("readPdfCommand.mjs", pdfBytes));
}
