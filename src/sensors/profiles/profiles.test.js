import { array, assert, constantFrom, oneof, property, string, uint8Array } from "fast-check";
import sensorVectors from "../../../test/fixtures/sensorVectors.json";
import { identifyDevice, PROFILES } from ".";

const OPTIONS = { numRuns: 3000 };
const uuidArbitrary = constantFrom(...new Set(sensorVectors.map((vector) => vector.uuid)));

// Uniform bytes rarely form a format marker, an infinity or a "no reading" code.
const boundaryBytes = array(constantFrom(0x00, 0x05, 0x7f, 0x80, 0xff), { maxLength: 20, size: "max" });
const bytesArbitrary = oneof(
  uint8Array({ maxLength: 20, size: "max" }),
  uint8Array({ maxLength: 600, size: "max" }),
  boundaryBytes,
).map((bytes) => Buffer.from(bytes));

test.each(PROFILES)("$id decodes any bytes to finite values", ({ decodeReadings }) => {
  assert(
    property(uuidArbitrary, bytesArbitrary, (uuid, bytes) =>
      decodeReadings(uuid, bytes).every(({ value }) => Number.isFinite(value)),
    ),
    OPTIONS,
  );
});

test("identifies any advertising packet as a named device or as none", () => {
  assert(
    property(string(), constantFrom("", "7603", "9904", "990405"), bytesArbitrary, (name, prefixHex, bytes) => {
      const manufacturerData = Buffer.concat([Buffer.from(prefixHex, "hex"), bytes]);

      const identity = identifyDevice({ name, manufacturerData, serviceUuids: [] });

      return identity === null || identity.name.length > 0;
    }),
    OPTIONS,
  );
});
