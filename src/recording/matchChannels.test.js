import { FAKE_BAROMETER, FAKE_MULTIMETER, FAKE_THERMOMETER } from "../../dev/fakeSensorDevices";
import { createLocalizer } from "../locales/localizer";
import { TEMPLATES } from "../procedures/templates";
import { describeMismatch, matchChannel } from "./matchChannels";

const TEMPERATURE = { measurand: "temperature", unit: "°C" };
const PIPE_PRESSURE = { measurand: "pressure", unit: "hPa", maxResolution: 0.1 };
const SLOW_THERMOMETER = { ...FAKE_THERMOMETER, updateIntervalMs: 9000 };

function createGauge(resolution) {
  return { name: "Gauge", updateIntervalMs: 1000, channels: [{ id: "pressure", measurand: "pressure", resolution }] };
}

test("offers both probes of a thermometer", () => {
  const { candidates } = matchChannel(TEMPERATURE, FAKE_THERMOMETER);

  expect(candidates.map((channel) => channel.id)).toEqual(["probe1", "probe2"]);
});

test("has no candidate without a device", () => {
  expect(matchChannel(TEMPERATURE, null)).toEqual({ candidates: [], mismatch: "measurand" });
});

test.each([
  [10, null],
  [11, "resolution"],
])("a resolution of %d Pa against 0.1 hPa has the mismatch %s", (resolution, expected) => {
  expect(matchChannel(PIPE_PRESSURE, createGauge(resolution)).mismatch).toBe(expected);
});

test.each([
  [null, null],
  [9000, null],
  [3000, "interval"],
])("a 9 s sensor against maxIntervalMs %s has the mismatch %s", (maxIntervalMs, expected) => {
  expect(matchChannel(TEMPERATURE, SLOW_THERMOMETER, { maxIntervalMs }).mismatch).toBe(expected);
});

test.each([
  ["SimBaro measures air pressure, not the pressure in a pipe.", PIPE_PRESSURE, FAKE_BAROMETER],
  ["SimTherm Duo does not measure what this step needs: Pressure.", PIPE_PRESSURE, FAKE_THERMOMETER],
  ["Gauge measures in steps of 10 hPa. This step needs 0.1 hPa or finer.", PIPE_PRESSURE, createGauge(1000)],
  ["SimTherm Duo sends a value every 9 s. This step needs one at least every 3 s.", TEMPERATURE, SLOW_THERMOMETER],
  [null, PIPE_PRESSURE, createGauge(1)],
])("describes a mismatch as %j", (expected, stepChannel, device) => {
  const localizer = createLocalizer({ locale: "en-GB" });

  expect(describeMismatch(stepChannel, device, { maxIntervalMs: 3000 }, localizer)).toBe(expected);
});

test("the simulated multimeter has exactly one candidate for each channel of every template", () => {
  const channels = TEMPLATES.flatMap((template) => template.channels);

  expect(channels.filter((channel) => matchChannel(channel, FAKE_MULTIMETER).candidates.length !== 1)).toEqual([]);
});
