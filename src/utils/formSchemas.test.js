import { createLocalizer } from "../locales/localizer";
import { createOptionalDecimalSchema, createOptionalEmailSchema, createRequiredTextSchema } from "./formSchemas";

const localizer = createLocalizer({ locale: "en-GB" });

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test.each([
  [" 62,5 ", 62.5],
  ["0", 0],
  ["", null],
])("converts the decimal field %j to %s", (text, expected) => {
  expect(createOptionalDecimalSchema(localizer).parse(text)).toBe(expected);
});

test.each([
  ["12abc", "“12abc” is not a number."],
  ["1,200", "“1,200” could be read as thousands or as a decimal."],
])("names the cause of refusing %j", (text, expected) => {
  expect(getErrorMessage(createOptionalDecimalSchema(localizer), text)).toContain(expected);
});

test("refuses a required text of only spaces", () => {
  expect(getErrorMessage(createRequiredTextSchema(localizer), "  ")).toBe("Fill in this field.");
});

test("accepts an e-mail address with an umlaut domain", () => {
  expect(createOptionalEmailSchema(localizer).parse(" info@müller.example ")).toBe("info@müller.example");
});
