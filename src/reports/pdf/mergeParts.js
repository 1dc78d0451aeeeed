import { grayscale, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";
import { throwIfCancelled, yieldToEventLoop } from "../../utils/cancellation";
import { createStreamingPdfWriter } from "./createStreamingPdfWriter";
import { loadPdf } from "./loadPdf";
import { FOOTER_BASELINE_PT, FOOTER_FONT_SIZE_PT, PAGE_MARGINS_PT } from "./pageLayout";

const FOOTER_COLOR = grayscale(0.39);

async function createEmptyPdf({ title, creator, locale, createdAt }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setCreator(creator);
  pdf.setLanguage(locale);
  pdf.setCreationDate(new Date(createdAt));
  return pdf;
}

// CSS page counters do not work on iOS. The standard font throws outside WinAnsi, so `text` holds no user input.
function stampFooter(page, font, text) {
  const x = page.getWidth() - PAGE_MARGINS_PT.right - font.widthOfTextAtSize(text, FOOTER_FONT_SIZE_PT);
  page.drawText(text, { x, y: FOOTER_BASELINE_PT, font, size: FOOTER_FONT_SIZE_PT, color: FOOTER_COLOR });
}

/** Merges the PDFs at `partPaths`, one in memory at a time, and stamps `getFooterText(pageNumber)` on each page. */
export async function mergeParts(fileStorage, { partPaths, outputPath, metadata, getFooterText, signal }) {
  const pdf = await createEmptyPdf(metadata);
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const fileWriter = await fileStorage.openWriter(outputPath);
  const pdfWriter = createStreamingPdfWriter(pdf.context, fileWriter);

  async function appendPart(partPath) {
    const part = await loadPdf(fileStorage, partPath);
    for (const page of await pdf.copyPages(part, part.getPageIndices())) {
      pdf.addPage(page);
      stampFooter(page, font, getFooterText(pdf.getPageCount()));
    }
    await pdfWriter.flushRawStreams();
  }

  try {
    await pdfWriter.writeHeader();
    for (const [partIndex, partPath] of partPaths.entries()) {
      if (partIndex > 0) {
        await yieldToEventLoop();
      }
      throwIfCancelled(signal);
      await appendPart(partPath);
    }
    await pdf.flush();
    await pdfWriter.finishFile();
  } finally {
    await fileWriter.close();
  }
}
