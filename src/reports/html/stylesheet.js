import palette from "../../theme/palette.json";
import { markup } from "./markup";

const colors = palette.light;

// A WebView may drop backgrounds, so every status is also a word and every box has a border. Blocks have no bottom
// margin, because one at the end of a part can add a blank page.
export const STYLESHEET = markup`
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  font: 8.5pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  padding: 0 1pt; font-variant-ligatures: none; color: ${colors.primary}; overflow-wrap: anywhere;
}
img { display: block; }
h1 { font-size: 20pt; line-height: 1.2; font-weight: 800; letter-spacing: -0.5pt; }
h2 { margin-top: 14pt; font-size: 10.5pt; font-weight: 800; letter-spacing: -0.1pt; page-break-after: avoid; }
h3 { font-size: 9.5pt; font-weight: 700; }
.unbroken, .attempt, .photos, figure, tr { page-break-inside: avoid; }
.muted, figcaption, th { font-size: 7.5pt; font-weight: 400; color: ${colors.secondary}; }
.label, .outcome { font-weight: 700; }
.remark { margin-top: 8pt; }

.pass { color: ${colors.pass}; --tint: ${colors.passTint}; }
.fail, .finding-fail { color: ${colors.fail}; --tint: ${colors.failTint}; }
.incomplete, .skipped, .finding-incomplete { color: ${colors.warning}; --tint: ${colors.warningTint}; }
.recorded { color: ${colors.accent}; --tint: ${colors.accentTint}; }

header {
  display: flex; align-items: flex-end; gap: 24pt; padding-bottom: 9pt; border-bottom: 1.5pt solid ${colors.primary};
}
.title { flex: none; }
.title p { margin-top: 2pt; }
.company { flex: 1; text-align: right; }
.company img { max-width: 150pt; max-height: 32pt; margin: 0 0 4pt auto; }
.notice {
  margin-top: 10pt; padding: 6pt 9pt; border: 0.75pt solid; border-radius: 6pt;
  color: ${colors.warning}; background: ${colors.warningTint};
}
.facts { display: flex; gap: 12pt; margin-top: 12pt; }
.facts > div { flex: 1; }

.counts {
  display: flex; margin-top: 14pt; padding: 8pt 0; border: 0.75pt solid ${colors.field}; border-radius: 8pt;
  background: ${colors.background}; text-align: center; page-break-inside: avoid;
}
.counts > div { flex: 1; }
.counts > div + div { border-left: 0.75pt solid ${colors.border}; }
.count { font-size: 17pt; line-height: 1.2; font-weight: 800; }

table { width: 100%; margin-top: 2pt; border-collapse: collapse; table-layout: fixed; font-size: 8pt; }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.75pt solid ${colors.border}; text-align: left; vertical-align: top; }
th:last-child, td:last-child { padding-right: 0; }

.point { margin-top: 6pt; padding: 8pt 10pt; border: 0.75pt solid ${colors.border}; border-radius: 8pt; }
.only-point { margin-top: 12pt; }
.point-number { margin-right: 2pt; color: ${colors.secondary}; }
.point h3 .muted { margin-left: 2pt; }
.attempt { display: flex; gap: 12pt; }
.attempt-text { flex: 1; }
.headline { display: flex; flex-wrap: wrap; align-items: center; gap: 0 6pt; }
.headline .outcome { padding: 1.5pt 7pt; border: 0.75pt solid var(--tint); border-radius: 10pt; background: var(--tint); }
.value { font-size: 19pt; line-height: 1.3; font-weight: 800; letter-spacing: -0.4pt; }
.sentence { margin-top: 1pt; font-weight: 600; }
.details { margin-top: 4pt; font-size: 7.5pt; }
.note { margin-top: 5pt; }
.note p { white-space: pre-wrap; }
.unmeasured { display: flex; align-items: center; gap: 12pt; }
.unmeasured > * { flex: 1; }
.unmeasured .headline { flex: none; }

.side-charts { flex: none; width: 41%; }
.chart-grid figure { display: inline-block; width: 33.3%; margin-top: 6pt; vertical-align: bottom; }
.side-charts img, .chart-grid img { width: 100%; }
.photos { display: flex; align-items: flex-end; gap: 6pt; margin-top: 6pt; }
.photos img { max-width: 100%; max-height: 86pt; border-radius: 4pt; }
.photos figcaption { margin-top: 2pt; font-size: 7pt; }

.signatures { display: flex; gap: 32pt; }
.signatures > div { flex: 1; }
.signature { height: 62pt; border-bottom: 0.75pt solid ${colors.primary}; }
.signature img { width: 150pt; height: 60pt; }
.signature + p { margin-top: 3pt; }
`;
