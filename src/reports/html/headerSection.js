import { joinParts } from "../../domain/text";
import { describeReference } from "../../procedures/describeEvaluation";
import { renderLines } from "./elements";
import { markup, renderImage } from "./markup";
import { listAllRecordings } from "./recordingTexts";

function renderLetterhead({ signedHeader, reportNumber, revision, finishedAt }, { t, formatDate }) {
  const { company, logoPath } = signedHeader;
  const identifiers = [
    t("report:number", { reportNumber }),
    t("report:revision", { revision }),
    formatDate(finishedAt),
  ];
  const address = joinParts(company.address?.split(/\s*\n\s*/) ?? [], ", ");
  return markup`<header>
    <div class="title"><h1>${t("report:title")}</h1><p class="muted">${joinParts(identifiers)}</p></div>
    <div class="company">
      ${logoPath && renderImage(logoPath)}
      <h3>${company.name}</h3>
      <div class="muted">${renderLines([address, joinParts([company.phone, company.email])])}</div>
    </div>
  </header>`;
}

function renderSimulationNotice({ t }) {
  return markup`<p class="notice"><b>${t("report:simulated.title")}.</b> ${t("report:simulated.message")}</p>`;
}

function describeCustomer({ name, company, street, postcode, city, country }) {
  return [name, company, street, joinParts([postcode, city], " "), country];
}

function describeMeasurementDates(points, { t, formatDate }) {
  const startTimestamps = points.flatMap((point) => point.attempts.map((attempt) => attempt.startedAt)).sort();
  if (startTimestamps.length === 0) {
    return null;
  }
  const [firstDate, lastDate] = [startTimestamps[0], startTimestamps.at(-1)].map((time) => formatDate(time, "medium"));
  return t(firstDate === lastDate ? "report:measuredOn" : "report:measuredBetween", { firstDate, lastDate });
}

function describeTechnician({ job, points, signatures }, localizer) {
  const signature = signatures.find(({ role }) => role === "technician");
  const name = job.signedHeader.technicianName || signature?.signerName || localizer.t("report:notStated");
  return [name, describeMeasurementDates(points, localizer)];
}

function describeProcedures(templates, localizer) {
  const { t, localizeText } = localizer;
  if (templates.length > 1) {
    return [t("report:procedures.count", { procedureCount: templates.length }), t("report:procedures.seeList")];
  }
  const [template] = templates;
  const version = t("report:procedures.versionNumber", { version: template.version });
  return [localizeText(template.title), describeReference(template, localizer), version];
}

function renderFact(label, [name, ...details]) {
  return markup`<div><p class="muted">${label}</p><h3>${name}</h3>${renderLines(details)}</div>`;
}

export function renderHeader(reportData, localizer) {
  const { job, points, templates } = reportData;
  const { customer, building, location } = job.signedHeader;
  const { t } = localizer;
  const isSimulated = listAllRecordings(points).some(({ source }) => source === "simulated");
  return markup`${renderLetterhead(job, localizer)}
    ${isSimulated && renderSimulationNotice(localizer)}
    <div class="facts">
      ${customer && renderFact(t("report:role.customer"), describeCustomer(customer))}
      ${building && renderFact(t("report:building"), [building.name, building.address])}
      ${location && renderFact(t("report:location"), [location])}
      ${renderFact(t("report:role.technician"), describeTechnician(reportData, localizer))}
      ${renderFact(t("report:procedures.columns.procedure"), describeProcedures(templates, localizer))}
    </div>`;
}
