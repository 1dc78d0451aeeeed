import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, before, test } from "node:test";
import { parseCsv, readZip } from "../test/support/readZip.js";
import { startPreview } from "./support/startPreview.js";

const preview = await startPreview();
after(() => preview.close());

let entries;

// Unlike Jest, the preview runs the builds of jszip, readable-stream and papaparse that a phone gets.
before(async () => {
  const app = await preview.openApp({ locale: "de-DE" });
  await app.loadSampleData("finishedQuickJobs", { jobCount: 2, name: 'Łukasz "Ş"; 2. OG 🔥', values: -5.5 });
  await app.pressTab("Archiv");
  await app.pressButton("Alle auswählen");
  const { path } = await app.downloadFile("Auswahl exportieren");
  entries = await readZip(await readFile(path));
});

test("the shared ZIP holds a PDF for each job", () => {
  const fileHeaders = entries.slice(0, -1).map(({ content }) => content.toString("latin1", 0, 5));

  assert.deepEqual(fileHeaders, ["%PDF-", "%PDF-"]);
});

test("the shared ZIP holds a CSV in the German dialect", () => {
  const [row] = parseCsv(entries.at(-1).content.toString("utf8"), ";");

  assert.deepEqual([row.Messstelle, row.Wert], ['Łukasz "Ş"; 2. OG 🔥', "-5,5"]);
});
