import { getReportFileName } from "./reportFileName";

test.each([
  [{ title: "Lindenallee 14" }, 1, "Lindenallee 14 20270112-4F7A1C"],
  [{ title: "Lindenallee 14" }, 2, "Lindenallee 14 20270112-4F7A1C Rev 2"],
  [{ title: "Hot tap", location: "Kirchweg 21" }, 1, "Hot tap Kirchweg 21 20270112-4F7A1C"],
  [{ title: "Müller/Söhne: Haus 3?" }, 1, "Müller Söhne Haus 3 20270112-4F7A1C"],
  [{ title: "x".repeat(200) }, 1, `${"x".repeat(55)} 20270112-4F7A1C`],
])("names the report of %j in revision %i", (signedHeader, revision, expectedName) => {
  expect(getReportFileName({ signedHeader, revision, reportNumber: "20270112-4F7A1C" })).toBe(expectedName);
});
