import { OUTCOMES } from "../../domain/outcomes";
import { SIGNATURE_ROLES } from "../../domain/signatureStrokes";
import { joinParts } from "../../domain/text";
import { describeReference } from "../../procedures/describeEvaluation";
import { groupItems } from "../../utils/collections";
import { renderTable } from "./elements";
import { markup, renderImage } from "./markup";
import { listAllRecordings } from "./recordingTexts";

const PROCEDURE_COLUMN_WIDTHS_PERCENT = { procedure: 37, reference: 44, version: 19 };
const INSTRUMENT_COLUMN_WIDTHS_PERCENT = { name: 37, model: 22, serialNumber: 22, calibrationDate: 19 };

function renderProcedures(templates, localizer) {
  const rows = templates.map((template) => [
    localizer.localizeText(template.title),
    describeReference(template, localizer) ?? localizer.t("report:procedures.noReference"),
    template.version,
  ]);
  return renderTable("procedures", PROCEDURE_COLUMN_WIDTHS_PERCENT, rows, localizer);
}

function getInstrumentCells({ device, source }, { t, formatCalendarDate }) {
  const name = source === "simulated" ? t("report:instruments.simulated", { name: device.name }) : device.name;
  const calibrationDate = device.calibrationDate && formatCalendarDate(device.calibrationDate, "medium");
  return [name, device.model, device.serialNumber, calibrationDate].map((text) => text || t("report:notStated"));
}

function renderInstruments(points, localizer) {
  const recordings = listAllRecordings(points);
  const rows = recordings.filter(({ device }) => device).map((recording) => getInstrumentCells(recording, localizer));
  const distinctRows = Array.from(groupItems(rows, JSON.stringify).values(), ([cells]) => cells);
  return rows.length > 0 && renderTable("instruments", INSTRUMENT_COLUMN_WIDTHS_PERCENT, distinctRows, localizer);
}

function renderSignature(role, signature, { t, formatDate }) {
  const signer = signature ? `${signature.signerName}, ${formatDate(signature.signedAt)}` : t("report:notSigned");
  return markup`<div>
    <div class="signature">${signature && renderImage(signature.svgPath)}</div>
    <p>${t(`report:role.${role}`)}: ${signer}</p>
  </div>`;
}

/** The remarks name the report and its results, because the signatures can stand on a page of their own. */
function describeRemarks({ reportNumber, revision, outcomeCounts, signedHeader }, points, { t }) {
  const outcomes = OUTCOMES.filter((outcome) => outcomeCounts[outcome] > 0);
  const counts = outcomes.map((outcome) => t(`common:outcomeCount.${outcome}`, { count: outcomeCounts[outcome] }));
  const sentences = [
    listAllRecordings(points).some(({ source }) => source === "manual") && t("report:instruments.manualValues"),
    t("report:timeZone", { timeZone: signedHeader.timeZone }),
    t("report:signatureScope", { reportNumber, revision, results: counts.join(", ") }),
  ];
  return joinParts(sentences, " ");
}

export function renderClosingSections({ job, points, templates, signatures }, localizer) {
  const findSignature = (role) => signatures.find((signature) => signature.role === role);
  const signatureFields = SIGNATURE_ROLES.map((role) => renderSignature(role, findSignature(role), localizer));
  return markup`${templates.length > 1 && renderProcedures(templates, localizer)}
    <div class="unbroken">
      ${renderInstruments(points, localizer)}
      <p class="remark muted">${describeRemarks(job, points, localizer)}</p>
      <div class="signatures">${signatureFields}</div>
    </div>`;
}
