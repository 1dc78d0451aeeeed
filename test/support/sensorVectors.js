import sensorVectors from "../fixtures/sensorVectors.json";

/** Returns the vectors of the given `profile` names, each with its payload as `bytes`. Sources: docs/sensors.md. */
export function getSensorVectors(...profileNames) {
  return sensorVectors
    .filter((vector) => profileNames.includes(vector.profile))
    .map((vector) => ({ ...vector, bytes: Buffer.from(vector.payloadHex, "hex") }));
}

/** Returns the values of `readings` in the order of `channelIds`, with null for "no reading" as in the vectors. */
export function getChannelValues(readings, channelIds) {
  return channelIds.map((id) => readings.find(({ channelId }) => channelId === id)?.value ?? null);
}
