import { createLocalizer } from "../locales/localizer";
import { describeDevice } from "./describeDevice";

const localizer = createLocalizer({ locale: "en-GB", timeZone: "America/Los_Angeles" });

test("describes every known detail of a device", () => {
  const device = {
    name: "ThermaQ Blue",
    model: "THS-292",
    serialNumber: "10000001",
    calibrationDate: "2026-03-03",
    channel: { measurand: "temperature", probeNumber: 2 },
  };

  expect(describeDevice(device, localizer)).toBe(
    "ThermaQ Blue · Model THS-292 · Probe 2 · Serial 10000001 · Calibrated 3 Mar 2026",
  );
});

test("omits a model that repeats the name", () => {
  expect(describeDevice({ name: "testo 300", model: "testo 300" }, localizer)).toBe("testo 300");
});
