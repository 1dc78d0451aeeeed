/** Converts `{ [channelId]: value }` to readings, without the values that are null or not finite. */
export function createReadings(valuesByChannelId) {
  return Object.entries(valuesByChannelId)
    .filter(([, value]) => Number.isFinite(value))
    .map(([channelId, value]) => ({ channelId, value }));
}
