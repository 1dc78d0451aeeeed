import { SensorError } from "../domain/SensorError";
import { readDeviceInformation, watchBattery } from "./standardServices";

/** Runs `profile` over one connection of `client`, and emits its "readings" and "deviceChange" events. */
export function createDeviceSession({ client, profile, target, emit }) {
  const device = { id: target.id, name: target.name, profileId: profile.id, battery: null, isSimulated: false };

  function updateDevice(fieldName, value) {
    if (value !== null && value !== device[fieldName]) {
      device[fieldName] = value;
      emit("deviceChange", { [fieldName]: value });
    }
  }

  const context = {
    previousIntervalMs: target.updateIntervalMs,
    onReadings: (readings) => emit("readings", readings),
    onBattery: (percent) => updateDevice("battery", percent),
    onInterval: (intervalMs) => updateDevice("updateIntervalMs", intervalMs),
  };

  async function requestInterval(intervalMs) {
    // A device that refuses the interval keeps its previous one, which `updateIntervalMs` still states.
    await profile.requestInterval?.(client, intervalMs).then(context.onInterval, () => {});
  }

  async function open(intervalMs) {
    await client.open(profile.connectionOptions);
    // Readings come first, because a RuuviTag disconnects unless it has a subscriber within 12 s.
    const { channels, updateIntervalMs } = await profile.startReadings(client, context);
    if (channels.length === 0) {
      throw new SensorError(`Device ${target.id} has no channel of profile ${profile.id}`, { reason: "incompatible" });
    }
    context.onInterval(updateIntervalMs);
    await requestInterval(intervalMs);
    const { model, serialNumber } = await readDeviceInformation(client);
    await watchBattery(client, context.onBattery, profile.batteryCharacteristic);
    client.assertOpen();
    return {
      ...device,
      channels,
      model: model ?? target.model ?? null,
      serialNumber: serialNumber ?? target.serialNumber ?? null,
    };
  }

  return { client, open, requestInterval };
}
