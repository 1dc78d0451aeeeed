const assert = require("node:assert");
const { on } = require("node:events");
const { buffer } = require("node:stream/consumers");
const { promisify } = require("node:util");
const { crc32 } = require("node:zlib");
const Papa = require("papaparse");
const yauzl = require("yauzl");

/** Reads a ZIP with yauzl, which shares no code with jszip, and returns `[{ name, modifiedAt, content }]`. */
async function readZip(zipBytes) {
  const zipFile = await promisify(yauzl.fromBuffer)(Buffer.from(zipBytes), {
    lazyEntries: true,
    strictFileNames: true,
  });
  const openReadStream = promisify(zipFile.openReadStream.bind(zipFile));
  const entryEvents = on(zipFile, "entry", { close: ["end"] });
  const entries = [];
  zipFile.readEntry();
  for await (const [entry] of entryEvents) {
    const content = await buffer(await openReadStream(entry));
    // yauzl checks sizes but not checksums.
    assert.equal(crc32(content), entry.crc32, `Wrong CRC-32 for fileName: ${entry.fileName}`);
    entries.push({ name: entry.fileName, modifiedAt: entry.getLastModDate().toISOString(), content });
    zipFile.readEntry();
  }
  return entries;
}

/** Parses a CSV into one object a row, keyed by column title. */
function parseCsv(csvText, delimiter = ",") {
  const { data, errors } = Papa.parse(csvText, { delimiter, header: true, skipEmptyLines: true });
  assert.equal(errors.length, 0, `Invalid CSV: ${JSON.stringify(errors)}`);
  return data;
}

module.exports = { parseCsv, readZip };
