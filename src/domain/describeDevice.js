import { joinParts } from "./text";

/** Returns "Probe 1" for a numbered probe, and otherwise the name of the measurand. */
export function describeDeviceChannel({ measurand, probeNumber }, { t }) {
  return probeNumber ? t("sensor:device.probe", { probeNumber }) : t(`common:measurand.${measurand}`);
}

/** Describes the `device` of a recording: "ThermaQ Blue · Probe 1 · Serial 10000001 · Calibrated 3 Mar 2026". */
export function describeDevice({ name, model, serialNumber, calibrationDate, channel }, localizer) {
  const { t, formatCalendarDate } = localizer;
  return joinParts([
    name,
    model && model !== name && t("sensor:device.model", { model }),
    channel?.probeNumber && describeDeviceChannel(channel, localizer),
    serialNumber && t("sensor:device.serial", { serialNumber }),
    calibrationDate && t("sensor:device.calibrated", { date: formatCalendarDate(calibrationDate, "medium") }),
  ]);
}
