import { syncOpenJobs } from "../database/jobSync";
import { getSettings } from "../database/settings";
import { IN_ID_LIST } from "../database/sqlFragments";
import { getJobDirectory } from "../domain/filePaths";
import { copyJobRows, listJobFilePaths } from "./jobRows";
import { countRecordChanges, mergeRecords } from "./mergeRecords";
import { ADDITIVE_TABLES, ALL_ROWS, forEachPage, listJobIds } from "./scopes";
import { extractFile } from "./storedFiles";
import { withBackupFile } from "./withBackupFile";

async function compareKeys(source, target, listKeys) {
  const localKeys = new Set(await listKeys(target));
  const keys = await listKeys(source);
  const addedKeys = keys.filter((key) => !localKeys.has(key));
  return { addedKeys, counts: { added: addedKeys.length, updated: 0, unchanged: keys.length - addedKeys.length } };
}

function listSettingKeys(connection) {
  return connection.getColumn("SELECT key FROM settings");
}

async function countChanges(source, target) {
  return {
    ...(await countRecordChanges(source, target)),
    jobs: (await compareKeys(source, target, listJobIds)).counts,
    settings: (await compareKeys(source, target, listSettingKeys)).counts,
  };
}

/** The local version of a building can be newer than the one that a job in the file has copied. */
async function syncAddedJobs(target, jobIds) {
  const buildingIds = await target.getColumn(
    `SELECT DISTINCT building_id FROM jobs WHERE status != 'finished' AND id ${IN_ID_LIST}`,
    [jobIds],
  );
  for (const buildingId of buildingIds) {
    await syncOpenJobs(target, buildingId);
  }
}

/** `createdPaths` receives each file or directory before it is written. */
async function mergeContent({ source, target, fileStorage, createdPaths, onProgress }) {
  onProgress?.(0);
  const { logoPath: localLogoPath } = await getSettings(target);
  await mergeRecords(source, target);
  for (const tableName of ADDITIVE_TABLES) {
    await forEachPage(source, tableName, ALL_ROWS, (rows) =>
      target.insertRows(tableName, rows, "ON CONFLICT DO NOTHING"),
    );
  }

  const { logoPath } = await getSettings(target);
  if (logoPath !== localLogoPath) {
    createdPaths.push(logoPath);
    await extractFile(source, fileStorage, logoPath);
  }

  const { addedKeys: jobIds } = await compareKeys(source, target, listJobIds);
  for (const [jobIndex, jobId] of jobIds.entries()) {
    createdPaths.push(getJobDirectory(jobId));
    const paths = await listJobFilePaths(source, jobId);
    for (const [pathIndex, path] of paths.entries()) {
      onProgress?.((jobIndex + pathIndex / paths.length) / jobIds.length);
      await extractFile(source, fileStorage, path);
    }
    await copyJobRows(source, target, jobId);
  }
  await syncAddedJobs(target, jobIds);
}

/**
 * Imports a picked backup file in one transaction, if `confirmChanges(countsByTable)` resolves to true, and returns
 * whether it did. Each table has `{ added, updated, unchanged }`. `onProgress` receives 0 to 1.
 */
export function importBackup({ services, database }, { pickedFile, confirmChanges, signal, onProgress }) {
  const { fileStorage } = services;

  return withBackupFile({ services, database }, { pickedFile, signal }, async (source) => {
    if (!(await confirmChanges(await database.read((target) => countChanges(source, target))))) {
      return false;
    }
    const createdPaths = [];
    try {
      await database.write((target) => mergeContent({ source, target, fileStorage, createdPaths, onProgress }));
      return true;
    } catch (error) {
      await Promise.allSettled(createdPaths.map((path) => fileStorage.remove(path)));
      throw error;
    }
  });
}
