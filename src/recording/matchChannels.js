import { roundToPrecision } from "../domain/decimals";
import { convertFromBaseUnit } from "../domain/units";

// Removes the floating-point error of the unit conversion, so that a resolution on the limit is accepted.
const RESOLUTION_DECIMAL_COUNT = 6;

function getResolution(deviceChannel, unit) {
  return roundToPrecision(convertFromBaseUnit(deviceChannel.resolution, unit), RESOLUTION_DECIMAL_COUNT);
}

function listChannels(device, measurand) {
  return device?.channels.filter((channel) => channel.measurand === measurand) ?? [];
}

/**
 * Finds the channels of `device` that may supply `stepChannel`, whose `maxResolution` is in its own `unit`.
 * `maxIntervalMs` is the longest update interval that the step accepts. A null `device` has no channels.
 *
 * @returns {{ candidates: object[], mismatch: null | "measurand" | "resolution" | "interval" }} `candidates` is empty
 *   exactly when there is a mismatch.
 */
export function matchChannel({ measurand, unit, maxResolution }, device, { maxIntervalMs } = {}) {
  const channels = listChannels(device, measurand);
  if (channels.length === 0) {
    return { candidates: [], mismatch: "measurand" };
  }
  const candidates = channels.filter((channel) => getResolution(channel, unit) <= (maxResolution ?? Infinity));
  if (candidates.length === 0) {
    return { candidates, mismatch: "resolution" };
  }
  if (device.updateIntervalMs > (maxIntervalMs ?? Infinity)) {
    return { candidates: [], mismatch: "interval" };
  }
  return { candidates, mismatch: null };
}

function describeMeasurandMismatch({ stepChannel, device }, { t }) {
  const isBarometer = stepChannel.measurand === "pressure" && listChannels(device, "barometric_pressure").length > 0;
  return t(isBarometer ? "sensor:mismatch.barometer" : "sensor:mismatch.measurand", {
    name: device.name,
    measurand: t(`common:measurand.${stepChannel.measurand}`),
  });
}

function describeResolutionMismatch({ stepChannel, device }, { t, formatMeasurement }) {
  const { measurand, unit, maxResolution } = stepChannel;
  const resolutions = listChannels(device, measurand).map((channel) => getResolution(channel, unit));
  return t("sensor:mismatch.resolution", {
    name: device.name,
    actual: formatMeasurement(Math.min(...resolutions), { unit }),
    required: formatMeasurement(maxResolution, { unit }),
  });
}

function describeIntervalMismatch({ device, maxIntervalMs }, { t, formatMeasurement }) {
  return t("sensor:mismatch.interval", {
    name: device.name,
    actual: formatMeasurement(device.updateIntervalMs / 1000, { unit: "s" }),
    required: formatMeasurement(maxIntervalMs / 1000, { unit: "s" }),
  });
}

const MISMATCH_DESCRIBERS = {
  measurand: describeMeasurandMismatch,
  resolution: describeResolutionMismatch,
  interval: describeIntervalMismatch,
};

/** Explains why `matchChannel` refuses the connected `device` for the same arguments. Returns null if it matches. */
export function describeMismatch(stepChannel, device, { maxIntervalMs }, localizer) {
  const { mismatch } = matchChannel(stepChannel, device, { maxIntervalMs });
  return mismatch && MISMATCH_DESCRIBERS[mismatch]({ stepChannel, device, maxIntervalMs }, localizer);
}
