import { getJobRow } from "../../src/database/jobLifeCycle";
import { readPdfPages } from "./pdfTools";

/** Returns the pages of a finished job's PDF, as `readPdfPages` does. */
export async function readReportPages({ services, database }, jobId) {
  const { pdfPath } = await database.read((connection) => getJobRow(connection, jobId));
  return readPdfPages(await services.fileStorage.readBytes(pdfPath));
}

/** Runs `operation` and returns the HTML of each part that it printed. */
export async function capturePrintedHtml({ services }, operation) {
  const printSpy = jest.spyOn(services.printService, "printToFile");
  await operation();
  const htmlParts = printSpy.mock.calls.map(([html]) => html);
  printSpy.mockRestore();
  return htmlParts;
}

/** Runs `operation` and returns the text of the HTML that it printed, which is faster than reading a real PDF. */
export async function capturePrintedText(environment, operation) {
  const htmlParts = await capturePrintedHtml(environment, operation);
  return htmlParts
    .join("")
    .replace(/<head>.*?<\/head>|<[^>]+>/gs, " ")
    .replace(/\s+/g, " ");
}
