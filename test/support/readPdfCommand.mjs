// Reads a PDF from standard input and writes `[{ text, imageCount, widthPt, heightPt }]` to standard output.
import { buffer as readBuffer } from "node:stream/consumers";
import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";

async function describePage(page) {
  const { items } = await page.getTextContent();
  const { fnArray: operators } = await page.getOperatorList();
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    text: items
      .map((item) => (item.hasEOL ? `${item.str} ` : item.str))
      .join("")
      .replace(/\s+/g, " "),
    imageCount: operators.filter((operator) => operator === OPS.paintImageXObject).length,
    widthPt: Math.round(width),
    heightPt: Math.round(height),
  };
}

const pdf = await getDocument({ data: new Uint8Array(await readBuffer(process.stdin)), verbosity: 0 }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  pages.push(await describePage(await pdf.getPage(pageNumber)));
}
process.stdout.write(JSON.stringify(pages));
