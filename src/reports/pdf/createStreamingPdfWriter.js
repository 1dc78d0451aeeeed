import { PDFCrossRefSection, PDFRawStream, PDFTrailer, PDFTrailerDict, typedArrayFor } from "@cantoo/pdf-lib";

function serializeValue(value) {
  if (typeof value === "string" || ArrayBuffer.isView(value)) {
    return typedArrayFor(value);
  }
  const bytes = new Uint8Array(value.sizeInBytes());
  value.copyBytesInto(bytes, 0);
  return bytes;
}

/**
 * Writes the objects of a pdf-lib `context` to `fileWriter` while the document is still growing. `PDFDocument.save`
 * would hold every image in memory twice and copy it byte by byte, which a report with thousands of photos cannot afford.
 */
export function createStreamingPdfWriter(context, fileWriter) {
  const objectOffsets = [];
  let byteOffset = 0;

  async function writeValues(values) {
    for (const value of values) {
      const bytes = serializeValue(value);
      await fileWriter.write(bytes);
      byteOffset += bytes.length;
    }
  }

  function writeObject(ref, values) {
    objectOffsets.push({ ref, byteOffset });
    context.delete(ref);
    return writeValues([`${ref.objectNumber} ${ref.generationNumber} obj\n`, ...values, "\nendobj\n"]);
  }

  /** Writes and releases the images, fonts and page contents that have been copied into the document so far. */
  async function flushRawStreams() {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      if (object instanceof PDFRawStream) {
        object.updateDict();
        await writeObject(ref, [object.dict, "\nstream\n", object.getContents(), "\nendstream"]);
      }
    }
  }

  function createCrossReferenceSection() {
    const section = PDFCrossRefSection.create();
    objectOffsets.sort((first, second) => first.ref.objectNumber - second.ref.objectNumber);
    objectOffsets.forEach((entry) => section.addEntry(entry.ref, entry.byteOffset));
    return section;
  }

  /** Writes the remaining objects, the cross-reference table and the trailer. */
  async function finishFile() {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      await writeObject(ref, [object]);
    }
    const { Root, Info } = context.trailerInfo;
    const trailerDict = PDFTrailerDict.of(context.obj({ Size: context.largestObjectNumber + 1, Root, Info }));
    const trailer = PDFTrailer.forLastCrossRefSectionOffset(byteOffset);
    await writeValues([createCrossReferenceSection(), "\n", trailerDict, "\n", trailer, "\n"]);
  }

  return { writeHeader: () => writeValues([context.header, "\n"]), flushRawStreams, finishFile };
}
