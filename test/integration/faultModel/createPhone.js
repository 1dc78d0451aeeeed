import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createFakeSensor } from "../../../dev/FakeSensor";
import { FAKE_MULTIMETER } from "../../../dev/fakeSensorDevices";
import { isRunOpen } from "../../../src/state/runner/runnerSelectors";
import { startApp } from "../../../src/state/startApp";
import { bindDatabase } from "../../support/bindDatabase";
import { createNodeServices } from "../../support/createNodeServices";
import { withWriteFaults } from "../../support/withWriteFaults";

/** Ids order some lists, so a sequence is only reproducible with the same ones. */
function createIdGenerator() {
  let idCount = 0;
  return () => createHash("md5").update(String(idCount++)).digest("hex");
}

function createServices(phone, services) {
  const { fileStorage, printService } = services;
  return {
    ...services,
    sensorService: createFakeSensor(),
    captureView: (viewRef, outputPath) => fileStorage.writeFile(outputPath, outputPath),
    // The content of a photo is its source URI, which identifies it in the model.
    photoService: { saveResizedImage: (sourceUri, outputPath) => fileStorage.writeFile(outputPath, sourceUri) },
    sharingService: { isAvailable: async () => true, shareFile: async (filePath) => (phone.sharedPath = filePath) },
    printService: {
      printToFile(html, outputPath) {
        phone.printedHtml = html;
        return printService.printToFile(html, outputPath);
      },
    },
  };
}

/** Closing checkpoints the write-ahead log, which a kill does not, so the files are put back as they were before. */
async function closeWithoutCheckpoint(database, directory) {
  const filePaths = ["gaugebook.db", "gaugebook.db-wal"].map((fileName) => path.join(directory, fileName));
  const contents = filePaths.map((filePath) => fs.readFileSync(filePath));
  await database.close();
  filePaths.forEach((filePath, index) => fs.writeFileSync(filePath, contents[index]));
}

/** Starts the app on real SQLite and real files. The result is its AppContext, with the controls of the test. */
export async function createPhone(countEvent) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "gaugebook-faults-"));
  const createId = createIdGenerator();

  async function startProcess() {
    const { services, ...faults } = withWriteFaults({ ...createNodeServices(directory), createId });
    const appContext = await startApp(createServices(phone, services), { changeLanguage() {} });
    Object.assign(phone, appContext, bindDatabase(appContext.database), { faults, runner: null });
    await phone.stores.sensorStore.getState().connect(FAKE_MULTIMETER.id);
  }

  async function killProcess() {
    // clearAllTimers also resets the clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    await closeWithoutCheckpoint(phone.database, directory);
  }

  const phone = {
    countEvent,
    getRunnerState: () => (phone.runner?.store.getState().isFinished === false ? phone.runner.store.getState() : null),
    hasOpenRun: () => phone.getRunnerState() !== null && isRunOpen(phone.getRunnerState()),

    async closeRunner() {
      phone.runner?.deactivateStore();
      phone.runner = null;
      await jest.advanceTimersByTimeAsync(0);
    },

    async restartApp(downtimeMs = 1000) {
      if (phone.hasOpenRun()) {
        countEvent("killDuringRun");
      }
      await killProcess();
      jest.advanceTimersByTime(downtimeMs);
      await startProcess();
    },

    async removeApp() {
      await killProcess();
      fs.rmSync(directory, { recursive: true });
    },

    async reinstallApp() {
      await phone.removeApp();
      await startProcess();
    },
  };

  await startProcess();
  return phone;
}
