import { importBackup } from "../../../../src/backup/importBackup";
import { createLocalizer } from "../../../../src/locales/localizer";
import { shareFullBackup } from "../../../../src/state/backupActions";
import { readZip } from "../../../support/readZip";
import { defineCommand, listFinishedJobs } from "../model";
import { waitForTask } from "../waitForTask";

const localizer = createLocalizer({ locale: "en-GB" });

async function createBackupBytes(phone) {
  await waitForTask(shareFullBackup(phone, "Backup"));
  return phone.services.fileStorage.readBytes(phone.sharedPath);
}

function importBytes(phone, bytes) {
  const pickedFile = { byteCount: bytes.length, copyTo: (path) => phone.services.fileStorage.writeFile(path, bytes) };
  return waitForTask(importBackup(phone, { pickedFile, confirmChanges: async () => true }));
}

export const TRANSFER_COMMANDS = {
  exportJobs: defineCommand({
    listTargets: listFinishedJobs,
    async run(model, { services, stores: { exportStore } }) {
      const jobs = listFinishedJobs(model);
      await waitForTask(
        exportStore.getState().runExport({ jobIds: jobs.map(({ id }) => id), title: "All" }, localizer),
      );
      const entries = await readZip(
        await services.fileStorage.readBytes(exportStore.getState().completedExport.zipPath),
      );
      const pdfEntries = entries.filter(({ name }) => name.endsWith(".pdf"));
      expect(pdfEntries.map(({ content }) => content.toString("base64"))).toEqual(
        jobs.map((job) => job.report.pdfBase64),
      );
    },
  }),

  createBackup: {
    weight: 2,
    async run(model, phone) {
      model.backup = { bytes: await createBackupBytes(phone), jobs: structuredClone(model.jobs) };
    },
  },

  importBackup: {
    weight: 2,
    isEnabled: (model) => model.backup !== null,
    async run(model, phone) {
      await importBytes(phone, model.backup.bytes);
      model.jobs = { ...structuredClone(model.backup.jobs), ...model.jobs };
    },
  },

  restoreIntoEmptyApp: {
    async run(model, phone) {
      const bytes = await createBackupBytes(phone);
      await phone.reinstallApp();
      await importBytes(phone, bytes);
    },
  },
};
