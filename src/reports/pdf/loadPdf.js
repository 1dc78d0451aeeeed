import { ParseSpeeds, PDFDocument } from "@cantoo/pdf-lib";

const LOAD_OPTIONS = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };

export async function loadPdf(fileStorage, path) {
  return PDFDocument.load(await fileStorage.readBytes(path), LOAD_OPTIONS);
}
