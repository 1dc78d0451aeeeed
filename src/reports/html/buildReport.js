import { joinParts } from "../../domain/text";
import { createLocalizer } from "../../locales/localizer";
import { renderClosingSections } from "./closingSections";
import { renderHeader } from "./headerSection";
import { markup } from "./markup";
import { renderPointBlocks } from "./pointSection";
import { STYLESHEET } from "./stylesheet";
import { renderSummary } from "./summarySection";

/**
 * Builds the report from a result of `getReportData` whose job has its finish fields. A part of the PDF can end after
 * any of the `blocks`.
 */
export function buildReport(reportData) {
  const { job } = reportData;
  const localizer = createLocalizer(job.signedHeader);
  const { t } = localizer;
  const points = reportData.points.map((point, index) => ({ ...point, number: index + 1 }));
  const title = `${t("report:title")} ${job.reportNumber}`;
  const revisionText = job.revision > 1 && t("report:revision", { revision: job.revision });

  return {
    metadata: { title, creator: t("common:appName"), locale: localizer.locale, createdAt: job.finishedAt },
    blocks: [
      renderHeader({ ...reportData, points }, localizer),
      ...(points.length > 1 ? [renderSummary(points, localizer)] : []),
      ...renderPointBlocks(points, localizer),
      renderClosingSections({ ...reportData, points }, localizer),
    ],
    renderPart: (blocks) => markup`<!DOCTYPE html>
      <html lang="${localizer.language}">
        <head><meta charset="utf-8"><title>${title}</title><style>${STYLESHEET}</style></head>
        <body>${blocks}</body>
      </html>`,
    getFooterText: (pageNumber, pageCount) =>
      joinParts([job.reportNumber, revisionText, t("report:page", { pageNumber, pageCount })]),
  };
}
