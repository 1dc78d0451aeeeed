import { getMailUrl, getPhoneUrl, isPhoneNumber } from "./contactLinks";

const PHONE_URLS = [
  ["040 / 5550-1234", "tel:04055501234"],
  ["(040) 5550.1234", "tel:04055501234"],
  ["+49 (0)40 5550 1234", "tel:+494055501234"],
  ["0049 (0)40 5550 1234", "tel:00494055501234"],
  ["\u202a+49 171 555\u20110199\u202c", "tel:+491715550199"],
];

test.each(PHONE_URLS)("accepts %j as a phone number", (phone) => {
  expect(isPhoneNumber(phone)).toBe(true);
});

test.each(PHONE_URLS)("dials %j as %s", (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

test.each(["ask the office", "12", "040 555 or 0171 555", "*#06#", "---"])("refuses %j as a phone number", (text) => {
  expect(isPhoneNumber(text)).toBe(false);
});

test("keeps URL syntax in an e-mail address as text", () => {
  expect(getMailUrl("a?subject=b@example.com")).toBe("mailto:a%3Fsubject%3Db@example.com");
});
