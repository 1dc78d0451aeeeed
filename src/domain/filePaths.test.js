import { sanitizeFileName } from "./filePaths";

test.each([
  ["Müller/Söhne: Haus 3?", "Müller Söhne Haus 3"],
  ["../../etc", "etc"],
  ["Haus 3. ", "Haus 3"],
  ["CON", "_CON"],
  ["???", "_"],
  ["line\nbreak", "line break"],
])("converts %j to %j", (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});

test("truncates between code points", () => {
  expect(sanitizeFileName("🏠".repeat(100))).toBe("🏠".repeat(55));
});
