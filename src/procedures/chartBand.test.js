import { createProcedure } from "../../test/support/procedureAttempts";
import { createLocalizer } from "../locales/localizer";
import { getChartBand } from "./chartBand";

const localizer = createLocalizer({ locale: "en-GB" });

test.each([
  ["gas-tightness", "test", 160, 159.95, "no pressure drop"],
  ["underfloor-leak", "test", 5, 4.795, "a drop of at most 0.20 bar"],
  ["gas-tightness", "test", 140, 150, "at least 150.0 hPa"],
  ["gas-tightness", "test", null, 150, "at least 150.0 hPa"],
  ["gas-tightness", "stabilisation", 160, 150, "at least 150.0 hPa"],
])("the band of %s step %s with initialValue %p starts at %p", (templateId, stepId, initialValue, min, limitLabel) => {
  const procedure = createProcedure(templateId);

  const band = getChartBand({ procedure, stepId, channelId: "pressure", initialValue }, localizer);

  expect(band).toMatchObject({ limit: { min, max: null }, limitLabel });
});
