import { SIGNATURE_ROLES } from "../../domain/signatureStrokes";
import { describeReference } from "../../procedures/describeEvaluation";
import { groupItems } from "../../utils/collections";
import { renderTable } from "./elements";
import { markup, renderImage } from "./markup";
import { listAllRecordings } from "./recordingTexts";

const PROCEDURE_COLUMN_WIDTHS_PERCENT = { procedure: 37, reference: 44, version: 19 };
const INSTRUMENT_COLUMN_WIDTHS_PERCENT = { name: 37, model: 22, serialNumber: 22, calibrationDate: 19 };

export function renderProcedures(templates, localizer) {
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

export function renderInstruments(points, localizer) {
  const recordings = listAllRecordings(points);
  const rows = recordings.filter(({ device }) => device).map((recording) => getInstrumentCells(recording, localizer));
  const distinctRows = Array.from(groupItems(rows, JSON.stringify).values(), ([cells]) => cells);
  const hasManualValues = recordings.some(({ source }) => source === "manual");
  return markup`
    ${rows.length > 0 && renderTable("instruments", INSTRUMENT_COLUMN_WIDTHS_PERCENT, distinctRows, localizer)}
    ${hasManualValues && markup`<p class="remark muted">${localizer.t("report:instruments.manualValues")}</p>`}`;
}

function renderSignature(role, signature, { t, formatDate }) {
  const signer = signature ? `${signature.signerName}, ${formatDate(signature.signedAt)}` : t("report:notSigned");
  return markup`<div>
    <div class="signature">${signature && renderImage(signature.svgPath)}</div>
    <p>${t(`report:role.${role}`)}: ${signer}</p>
  </div>`;
}

export function renderSignatures({ signedHeader }, signatures, localizer) {
  const findSignature = (role) => signatures.find((signature) => signature.role === role);
  return markup`<p class="remark muted">${localizer.t("report:timeZone", { timeZone: signedHeader.timeZone })}</p>
    <div class="signatures">${SIGNATURE_ROLES.map((role) => renderSignature(role, findSignature(role), localizer))}</div>`;
}
