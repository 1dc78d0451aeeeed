import { sanitizeFileName } from "../domain/filePaths";
import { joinParts } from "../domain/text";

/** Returns a finished job's file name without extension, such as "Lindenallee 14 20270112-4F7A1C Rev 2". */
export function getReportFileName({ signedHeader, reportNumber, revision }) {
  const subject = sanitizeFileName(joinParts([signedHeader.title, signedHeader.location], " "));
  return joinParts([subject, sanitizeFileName(reportNumber), revision > 1 && `Rev ${revision}`], " ");
}
