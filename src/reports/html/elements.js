import { markup } from "./markup";

/** Renders each non-empty text as a line. */
export function renderLines(texts) {
  return texts.filter(Boolean).map((text) => markup`<p>${text}</p>`);
}

/** Renders "Label: text", or nothing without `text`. */
export function renderLabelledLine(label, text) {
  return text ? markup`<p><span class="label">${label}:</span> ${text}</p>` : null;
}

export function renderOutcome(outcome, { t }) {
  return markup`<span class="outcome ${outcome}">${t(`common:outcome.${outcome}`)}</span>`;
}

/** Renders a titled table with the texts of `report:<sectionId>`. Each of `rows` is an array of cell contents. */
export function renderTable(sectionId, columnWidthsPercent, rows, { t }) {
  const headerCells = Object.entries(columnWidthsPercent).map(
    ([columnId, width]) => markup`<th style="width: ${width}%">${t(`report:${sectionId}.columns.${columnId}`)}</th>`,
  );
  const renderRow = (cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  return markup`<h2>${t(`report:${sectionId}.title`)}</h2>
    <table><thead><tr>${headerCells}</tr></thead><tbody>${rows.map(renderRow)}</tbody></table>`;
}
