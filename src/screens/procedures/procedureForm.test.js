import { createLocalizer } from "../../locales/localizer";
import { TEMPLATES, getTemplate } from "../../procedures/templates";
import { createParametersSchema, getParameterFormValues } from "./parameterForm";
import { createProcedureSchema, getProcedureFormValues } from "./procedureForm";

const english = createLocalizer({ locale: "en-GB" });
const german = createLocalizer({ locale: "de-DE" });

function parseForm(templateId, { parameters, ...targets } = {}) {
  const values = getProcedureFormValues({ templateId }, english);
  return createProcedureSchema(english).safeParse({
    ...values,
    ...targets,
    parameters: { ...values.parameters, ...parameters },
  });
}

function getMessages({ error }) {
  return Object.fromEntries(error.issues.map(({ path, message }) => [path.join("."), message]));
}

describe("the procedure form", () => {
  test.each(TEMPLATES)("accepts the initial values of $id", ({ id }) => {
    expect(parseForm(id).data).toMatchObject({ templateId: id, targetMin: null, targetMax: null });
  });

  test("parses targets as people type them", () => {
    const { data } = parseForm("general-temperature", { targetMin: " −5,5 ", targetMax: "0" });

    expect(data).toMatchObject({ targetMin: -5.5, targetMax: 0 });
  });

  test.each([english, german])("returns stored values unchanged in $locale", (localizer) => {
    const parameters = { method: "timed", durationSec: 1200, intervalSec: 0.25 };
    const values = { templateId: "general-pressure", parameters, targetMin: 1.125, targetMax: null };

    expect(createProcedureSchema(localizer).parse(getProcedureFormValues(values, localizer))).toEqual(values);
  });

  test("ignores the text of a hidden parameter", () => {
    expect(parseForm("general-flow", { parameters: { durationSec: "abc" } }).data.parameters).toEqual({
      method: "single",
    });
  });

  test.each([
    [{ targetMin: "61", targetMax: "60" }, { targetMin: "The minimum is above the maximum." }],
    [{ targetMax: "12abc" }, { targetMax: "“12abc” is not a number. Use digits with one comma or point." }],
    [{ targetMax: "6000" }, { targetMax: "Enter a value from -50 to 1200 °C." }],
  ])("refuses the targets %j", (targets, expectedMessages) => {
    expect(getMessages(parseForm("general-temperature", targets))).toEqual(expectedMessages);
  });

  test.each([
    [{ intervalSec: "0.2" }, "intervalSec", "Enter a value from 0.25 to 600 s."],
    [{ durationSec: "10", intervalSec: "20" }, "durationSec", "This must not be below “Interval”."],
    [{ durationSec: "10000", intervalSec: "0,25" }, "durationSec", "This would log 40,001 samples"],
  ])("refuses a timed log with %j", (texts, parameterId, expectedMessage) => {
    const messages = getMessages(parseForm("general-flow", { parameters: { method: "timed", ...texts } }));

    expect(messages).toEqual({ [`parameters.${parameterId}`]: expect.stringContaining(expectedMessage) });
  });
});

describe("the parameter form", () => {
  function parseBlankForm(templateId) {
    const template = getTemplate(templateId);
    return createParametersSchema(template, english).safeParse(getParameterFormValues(template, {}, english));
  }

  test.each([
    ["gas-tightness", { pipeSection: "Fill in this field.", pipeVolume: "Choose one of these." }],
    ["expansion-vessel", { height: "Enter a number." }],
  ])("requires each parameter of %s that has no default", (templateId, expectedMessages) => {
    expect(getMessages(parseBlankForm(templateId))).toEqual(expectedMessages);
  });

  test("accepts a blank optional parameter", () => {
    expect(parseBlankForm("flow-return-temperature").data).toEqual({});
  });
});
