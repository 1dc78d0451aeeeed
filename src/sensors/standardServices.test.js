import { getSensorVectors } from "../../test/support/sensorVectors";
import { decodeBattery } from "./standardServices";

const BATTERY_VECTORS = getSensorVectors("sig", "te-m5600").filter(({ expected }) => "batteryPct" in expected);

test.each(BATTERY_VECTORS)("decodes the $provenance battery vector $payloadHex", ({ bytes, expected }) => {
  expect(decodeBattery(bytes)).toBe(expected.batteryPct);
});
