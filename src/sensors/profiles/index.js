import { etiBlueTherm } from "./etiBlueTherm";
import { ruuviTag } from "./ruuviTag";
import { standardGatt } from "./standardGatt";
import { teM5600 } from "./teM5600";
import { testo300 } from "./testo300";

/**
 * @typedef {object} Profile
 * @property {string} id Stored with the device, so it must not change.
 * @property {(packet: { name, manufacturerData, serviceUuids }) => object | null} identifyDevice Returns
 *   `{ name, kind, serialNumber?, battery? }` for a device of this profile.
 * @property {(characteristicUuid: string, bytes: Buffer) => { channelId, value }[]} decodeReadings Pure. Values are
 *   finite and in base units; "no reading" and malformed bytes give no entry.
 * @property {(client, context) => Promise<{ channels, updateIntervalMs }>} startReadings `context` has `onReadings`,
 *   `onBattery`, `onInterval` and, after a reconnection, `previousIntervalMs`.
 * @property {(client, intervalMs: number) => Promise<number>} [requestInterval] Returns the interval in effect.
 * @property {object} [connectionOptions] Passed to `connectToDevice`.
 * @property {object} [batteryCharacteristic] Replaces the standard one.
 */

// The first match applies. The standard profile is last, because a maker's device can also advertise its services.
export const PROFILES = [etiBlueTherm, teM5600, ruuviTag, testo300, standardGatt];

export function getProfile(profileId) {
  const profile = PROFILES.find(({ id }) => id === profileId);
  if (!profile) {
    throw new Error(`Unknown profileId: ${profileId}`);
  }
  return profile;
}

/** Returns what an advertising packet tells about a supported device, or null for any other. */
export function identifyDevice(packet) {
  for (const profile of PROFILES) {
    const identity = profile.identifyDevice(packet);
    if (identity) {
      return { serialNumber: null, battery: null, ...identity, profileId: profile.id };
    }
  }
  return null;
}
