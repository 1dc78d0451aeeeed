import { createConnectedEnvironment } from "../../../test/support/createBluetoothEnvironment";
import { createEtiPeripheral, getEtiUuid } from "../../../test/support/fakePeripherals";
import { getSensorVectors } from "../../../test/support/sensorVectors";
import { etiBlueTherm } from "./etiBlueTherm";

test.each(getSensorVectors("eti"))("decodes the $provenance vector '$payloadHex'", ({ uuid, bytes, expected }) => {
  const [reading] = etiBlueTherm.decodeReadings(uuid, bytes);

  expect(reading?.value ?? null).toBe(expected?.temperatureC ?? null);
});

test.each([
  ["working", "000094c1", [1, 2]],
  ["faulty", "ffffffff", [1, 2]],
  ["disabled", "", [1]],
])("lists the channels with a %s second probe", async (description, secondProbeHex, expected) => {
  const { getState } = await createConnectedEnvironment(createEtiPeripheral({ secondProbeHex }));

  expect(getState().device.channels.map((channel) => channel.probeNumber)).toEqual(expected);
});

test.each([
  { intervalSec: 0, intervalHex: "0000", expectedCount: 3 },
  { intervalSec: 1, intervalHex: "0100", expectedCount: 0 },
  { intervalSec: 60, intervalHex: "3c00", expectedCount: 3 },
])(
  "sends $expectedCount measure commands in 3 s at a setting of $intervalSec s",
  async ({ intervalHex, expectedCount }) => {
    const { manager } = await createConnectedEnvironment(createEtiPeripheral({ intervalHex }));

    await jest.advanceTimersByTimeAsync(3000);

    expect(manager.writeCharacteristicWithoutResponseForDevice).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ["button", "0100", "connected"],
  ["shutdown", "0200", "reconnecting"],
])("after the %s notification %s the status is %s", async (description, hex, expected) => {
  const { radio, getState } = await createConnectedEnvironment(createEtiPeripheral());

  radio.notify(getEtiUuid("05"), hex);

  expect(getState().connectionStatus).toBe(expected);
});
