import { PDFDocument } from "@cantoo/pdf-lib";
import { createTestEnvironment } from "../../../test/support/createTestEnvironment";
import { readPdfPages } from "../../../test/support/pdfTools";
import { capturePrintedHtml } from "../../../test/support/reportText";
import { markup, renderImage } from "../html/markup";
import { writePdf } from "./writePdf";

const OUTPUT_PATH = "jobs/report.pdf";
const IMAGE_PATH = "photo.jpg";

let services;

/** Each image is 2 MB as base64, so a part holds two. */
function writeImageReport(imageCount, options) {
  const report = {
    metadata: { title: "Report", creator: "Gaugebook", locale: "en-GB", createdAt: "2027-01-12T09:41:00Z" },
    blocks: Array.from({ length: imageCount }, () => renderImage(IMAGE_PATH)),
    renderPart: (blocks) => markup`<head></head>${blocks}`,
    getFooterText: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
  };
  return writePdf(services, report, OUTPUT_PATH, options);
}

function mockNextPrint(printToFile) {
  return jest.spyOn(services.printService, "printToFile").mockImplementationOnce(printToFile);
}

const waitForever = () => new Promise(() => {});

beforeEach(async () => {
  ({ services } = await createTestEnvironment());
  await services.fileStorage.writeFile(IMAGE_PATH, new Uint8Array(1_500_000));
});

afterEach(() => jest.useRealTimers());

test("starts a new part before 5 MB is exceeded", async () => {
  const htmlParts = await capturePrintedHtml({ services }, () => writeImageReport(5));

  expect(htmlParts.map((html) => Math.round(html.length / 1_000_000))).toEqual([4, 4, 2]);
});

test("numbers the pages across parts", async () => {
  await writeImageReport(5);

  const pages = readPdfPages(await services.fileStorage.readBytes(OUTPUT_PATH));
  expect(pages.map((page) => page.text)).toEqual([
    "Stand-in Page 1 of 3",
    "Stand-in Page 2 of 3",
    "Stand-in Page 3 of 3",
  ]);
});

// PDF readers repair a wrong cross-reference table silently, so reading the file back does not check it.
test("every cross-reference entry points at its object", async () => {
  await writeImageReport(5);

  const text = Buffer.from(await services.fileStorage.readBytes(OUTPUT_PATH)).toString("latin1");
  const table = text.slice(Number(text.match(/startxref\n(\d+)/)[1]));
  const objectCount = Number(table.match(/^xref\n0 (\d+)\n/)[1]) - 1;
  const headers = Array.from(
    table.matchAll(/(\d{10}) 00000 n/g),
    ([, offset]) => text.slice(Number(offset)).split("\n")[0],
  );
  expect(headers).toEqual(Array.from({ length: objectCount }, (_, index) => `${index + 1} 0 obj`));
});

test("reports progress after each part", async () => {
  const fractions = [];

  await writeImageReport(5, { onProgress: ({ fraction }) => fractions.push(fraction) });

  expect(fractions).toEqual([0.2, 0.4, 0.6, 0.8]);
});

test("leaves no temporary file", async () => {
  await writeImageReport(3);

  expect(services.fileStorage.listFiles()).toEqual([OUTPUT_PATH, IMAGE_PATH]);
});

test("rejects a part that was printed as a blank page", async () => {
  const blankPdf = await PDFDocument.create();
  blankPdf.addPage();
  mockNextPrint(async (html, outputPath) => services.fileStorage.writeFile(outputPath, await blankPdf.save()));

  await expect(writeImageReport(1)).rejects.toThrow("Printed part is blank");
  expect(services.fileStorage.listFiles()).toEqual([IMAGE_PATH]);
});

test("refuses to write a report without one of its images", async () => {
  await services.fileStorage.remove(IMAGE_PATH);

  await expect(writeImageReport(1)).rejects.toMatchObject({ messageKey: "signing:errors.missingImage" });
});

test("a print that hangs times out after 90 s", async () => {
  jest.useFakeTimers();
  mockNextPrint(waitForever);

  const assertion = expect(writeImageReport(1)).rejects.toThrow("timed out after 90000 ms");
  await jest.advanceTimersByTimeAsync(90_000);
  await assertion;
});

test("prints one part at a time", async () => {
  jest.useFakeTimers();
  const printSpy = mockNextPrint(waitForever);

  writeImageReport(1);
  writeImageReport(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(printSpy).toHaveBeenCalledTimes(1);
});

test("cancelling does not wait for the running print", async () => {
  jest.useFakeTimers();
  const abortController = new AbortController();
  mockNextPrint(waitForever);

  const writing = writeImageReport(1, { signal: abortController.signal });
  await jest.advanceTimersByTimeAsync(1000);
  abortController.abort();

  await expect(writing).rejects.toMatchObject({ name: "CancellationError" });
});
