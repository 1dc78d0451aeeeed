import { formatLocationPath, joinParts } from "../../domain/text";
import { splitIntoChunks } from "../../utils/collections";
import { renderOtherAttempt, renderResultAttempt } from "./attemptSection";
import { renderLabelledLine, renderOutcome } from "./elements";
import { markup, renderImage } from "./markup";

const PHOTOS_PER_ROW = 4;

function renderPointHeading({ number, name }, detail) {
  return markup`<h3><span class="point-number">${number}</span> ${name} <span class="muted">${detail}</span></h3>`;
}

function renderSkippedPoint(point, heading, localizer) {
  return markup`<div class="unmeasured">
    ${heading}<p>${point.skipReason}</p><p class="headline">${renderOutcome(point.outcome, localizer)}</p>
  </div>`;
}

function renderMeasuredPoint(point, heading, localizer) {
  return markup`${renderResultAttempt(point, heading, localizer)}
    ${renderLabelledLine(localizer.t("report:point.skippedAfterFail"), point.skipReason)}`;
}

function renderNote(noteText, { t }) {
  // A long run of empty lines would print as blank pages.
  const compactText = noteText.trim().replace(/\n\s*\n/g, "\n\n");
  return markup`<div class="note">${renderLabelledLine(t("report:point.note"), compactText)}</div>`;
}

function renderPhotoRows({ number, photos }, { t, formatDate }) {
  const figures = photos.map((photo, index) => {
    const label = t("report:point.photo", { pointNumber: number, photoNumber: index + 1 });
    const caption = joinParts([label, formatDate(photo.takenAt, "dateTime")]);
    return markup`<figure>${renderImage(photo.previewPath)}<figcaption>${caption}</figcaption></figure>`;
  });
  return splitIntoChunks(figures, PHOTOS_PER_ROW).map((row) => markup`<div class="photos">${row}</div>`);
}

function renderPointCard(point, photoRow, localizer) {
  const procedureTitle = localizer.localizeText(point.template.title);
  // The location is repeated, because the heading of the room can be on the previous page.
  const detail = joinParts([procedureTitle !== point.name && procedureTitle, formatLocationPath(point.locationPath)]);
  const heading = renderPointHeading(point, detail);
  const renderBody = point.resultAttempt ? renderMeasuredPoint : renderSkippedPoint;
  const otherAttempts = point.attempts.filter((attempt) => attempt !== point.resultAttempt);
  const attemptLines = otherAttempts.map((attempt) => renderOtherAttempt(attempt, localizer));
  return markup`<section class="point">
    ${renderBody(point, heading, localizer)}
    ${attemptLines.length > 0 && markup`<div class="details">${attemptLines}</div>`}
    ${point.noteText && renderNote(point.noteText, localizer)}
    ${photoRow}
  </section>`;
}

function renderLocationHeading(point, previousPoint, fallbackTitle) {
  if (previousPoint && previousPoint.locationPath.at(-1)?.id === point.locationPath.at(-1)?.id) {
    return null;
  }
  const title = formatLocationPath(point.locationPath) || fallbackTitle;
  return title && markup`<h2>${title}</h2>`;
}

/** Returns the blocks of all points. Further rows of photos are blocks of their own, which bounds a block's size. */
export function renderPointBlocks(points, localizer) {
  // A single point may break across pages, because moving it whole would leave the first page almost empty.
  const isOnlyPoint = points.length === 1;
  const className = isOnlyPoint ? "only-point" : "unbroken";
  const fallbackTitle = isOnlyPoint ? null : localizer.t("report:results");
  return points.flatMap((point, index) => {
    const [firstPhotoRow, ...furtherPhotoRows] = renderPhotoRows(point, localizer);
    const locationHeading = renderLocationHeading(point, points[index - 1], fallbackTitle);
    const renderFurtherRow = (photoRow) => markup`<section class="point unbroken">
      ${renderPointHeading(point, localizer.t("report:point.furtherPhotos"))}${photoRow}
    </section>`;
    return [
      markup`<div class="${className}">${locationHeading}${renderPointCard(point, firstPhotoRow, localizer)}</div>`,
      ...furtherPhotoRows.map(renderFurtherRow),
    ];
  });
}
