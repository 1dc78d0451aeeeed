import * as fc from "fast-check";
import { parseCsv } from "../../../test/support/readZip";
import { createLocalizer } from "../../locales/localizer";
import { formatCsvHeader, formatCsvRows, getCsvDialect } from "./csvFormat";

const localizer = createLocalizer({ locale: "en-GB" });

describe.each([
  [".", ","],
  [",", ";"],
])("with the decimal separator %j", (decimalSeparator, delimiter) => {
  const dialect = getCsvDialect({ decimalSeparator });

  function writeAndParseRow(row) {
    return parseCsv(formatCsvHeader(dialect, localizer) + formatCsvRows([row], dialect), delimiter)[0];
  }

  test.each(["<img src=x>", 'Łukasz "Ş"; 2. OG', "🔥 Keller, links", "first\r\nsecond\nthird", " padded "])(
    "keeps the text %j as typed",
    (text) => {
      expect(writeAndParseRow({ point: text }).Point).toBe(text);
    },
  );

  test.each(["=1+1", "+49 40 5550", "-1+1", "@SUM(A1)", "\t=1+1", "\r=1+1", " =1+1", "=1+1\nsecond", "-5\n=1+1"])(
    "marks %j as text",
    (text) => {
      expect(writeAndParseRow({ note: text }).Note).toBe(`'${text}`);
    },
  );

  test.each(["-5.5", "-5,5"])("keeps the value %s a number", (value) => {
    expect(writeAndParseRow({ value }).Value).toBe(`-5${decimalSeparator}5`);
  });

  test("returns any text in its own cell, at most with a leading apostrophe", () => {
    const hostileText = fc.string({ unit: fc.constantFrom(...`=+-@"',; \t\r\n1aŞ🔥`) });

    fc.assert(
      fc.property(hostileText, (text) => {
        expect([text, `'${text}`]).toContain(writeAndParseRow({ note: text }).Note);
      }),
    );
  });
});
