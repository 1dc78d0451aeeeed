import { createConnectedEnvironment } from "../../../test/support/createBluetoothEnvironment";
import { createRuuviFrame, createRuuviPeripheral, RUUVI_DATA_UUID } from "../../../test/support/fakePeripherals";
import { getSensorVectors } from "../../../test/support/sensorVectors";
import { decodeFrame } from "./ruuviTag";

const COMPANY_ID_BYTE_COUNT = 2;
const VECTORS = [
  ...getSensorVectors("ruuvi-df5").map((vector) => ({
    ...vector,
    bytes: vector.bytes.subarray(COMPANY_ID_BYTE_COUNT),
  })),
  ...getSensorVectors("ruuvi-nus"),
];

test.each(VECTORS)("decodes the $provenance vector $payloadHex", ({ bytes, expected }) => {
  expect(decodeFrame(bytes)).toEqual({
    values: {
      temperature: expected.temperatureC,
      humidity: expected.humidityPct,
      barometricPressure: expected.pressurePa,
    },
    batteryMv: expected.batteryV === null ? null : expected.batteryV * 1000,
    sequenceNumber: expected.sequenceNumber,
  });
});

test("discards a frame that repeats the sequence number", async () => {
  const { radio, readings } = await createConnectedEnvironment(createRuuviPeripheral());

  [205, 205, 206].forEach((sequenceNumber) => radio.notify(RUUVI_DATA_UUID, createRuuviFrame(sequenceNumber)));

  expect(readings.filter(({ channelId }) => channelId === "humidity")).toHaveLength(2);
});

test.each([2600, 9000])("detects an update interval of %d ms without a reading timeout", async (intervalMs) => {
  const { radio, getState, manager } = await createConnectedEnvironment(createRuuviPeripheral());

  for (const sequenceNumber of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(intervalMs);
    radio.notify(RUUVI_DATA_UUID, createRuuviFrame(sequenceNumber));
  }

  expect(getState().device.updateIntervalMs).toBe(intervalMs);
  expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
});
