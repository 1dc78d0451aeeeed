import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createSimulatedDevice } from "../../dev/createSimulatedDevice";
import { createFakeSensor } from "../../dev/FakeSensor";
import { withSimulatedConditions } from "../../dev/withSimulatedConditions";
import { openAppDatabase } from "../../src/database/openAppDatabase";
import { createNodeServices } from "./createNodeServices";

export const GERMAN_LOCALE = { languageTag: "de-DE", decimalSeparator: ",", timeZone: "Europe/Berlin" };

const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

const openEnvironments = [];

afterAll(async () => {
  for (const { database, directory } of openEnvironments.splice(0)) {
    await database.close();
    fs.rmSync(directory, { recursive: true, force: true });
  }
});

function createSpyServices({ fileStorage, systemSettings }) {
  const writeImage = (source, outputPath) => fileStorage.writeFile(outputPath, ONE_PIXEL_PNG);
  const createSpy = () => jest.fn(async () => {});

  return {
    sharingService: { isAvailable: async () => true, shareFile: createSpy() },
    mailService: { isAvailable: async () => true, composeMail: createSpy() },
    photoService: {
      getPermission: async () => "granted",
      requestPermission: async () => "granted",
      pickImages: jest.fn(async () => ["file:///library/photo.jpg"]),
      saveResizedImage: jest.fn(writeImage),
    },
    systemSettings: {
      ...systemSettings,
      openAppSettings: createSpy(),
      openBluetoothSettings: createSpy(),
      openLocationSettings: createSpy(),
      openUrl: createSpy(),
    },
    captureView: jest.fn(writeImage),
  };
}

/**
 * Creates one empty installation in a temporary directory: real SQLite, real files, FakeSensor, and spies for the rest.
 * `database` is a connection of the test's own. `options` are those of `createNodeServices`.
 */
export async function createTestEnvironment(options) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "gaugebook-test-"));
  const nodeServices = createNodeServices(directory, options);
  const fakeSensor = createFakeSensor();
  const simulatedDevice = createSimulatedDevice();
  const services = withSimulatedConditions(
    { ...nodeServices, ...createSpyServices(nodeServices), sensorService: fakeSensor },
    simulatedDevice,
  );
  const database = await openAppDatabase(services);
  openEnvironments.push({ database, directory });
  return { services, database, fakeSensor, simulatedDevice };
}
