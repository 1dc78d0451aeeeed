import { TEMPORARY_DIRECTORY } from "../domain/filePaths";
import { joinParts } from "../domain/text";
import { createLocalizer } from "../locales/localizer";
import { ensureReportFile } from "./finishJob";
import { getReportFileName } from "./reportFileName";

/**
 * Copies a finished job's PDF to a path with a readable file name and returns that path. The copy stays until the
 * next start, because the receiving app may read it after the share sheet has closed.
 */
export async function createReportAttachment({ services, database }, job) {
  const attachmentPath = `${TEMPORARY_DIRECTORY}/attachments/${getReportFileName(job)}.pdf`;
  await services.fileStorage.copy(await ensureReportFile({ services, database }, job.id), attachmentPath);
  return attachmentPath;
}

/** Returns `{ subject, body }` in the language of the report. */
export function buildReportMail({ signedHeader, reportNumber, finishedAt }) {
  const { t, formatDate } = createLocalizer(signedHeader);
  const values = {
    reportNumber,
    subject: joinParts([signedHeader.title, signedHeader.location], ", "),
    date: formatDate(finishedAt),
    sender: joinParts([signedHeader.technicianName, signedHeader.company.name], "\n"),
  };
  return { subject: t("report:mail.subject", values), body: t("report:mail.body", values) };
}
