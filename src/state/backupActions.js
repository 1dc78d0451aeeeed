import { MIME_TYPE } from "../backup/format";
import { importBackup } from "../backup/importBackup";
import { writeBackup } from "../backup/writeBackup";
import { getTimestamp } from "../database/getTimestamp";
import { updateSettings } from "../database/settings";
import { assertSharingAvailable } from "./assertSharingAvailable";

/** Writes the content of `scope` to a file and opens the share sheet with it. */
export async function shareBackupFile({ services, database, stores }, { phase, scope, name }) {
  await assertSharingAvailable(services.sharingService, "common:errors.sharingUnavailable");
  const path = await stores.backupStore
    .getState()
    .runTask({ phase, fraction: 0 }, ({ signal, onProgress }) =>
      writeBackup(
        { services, database },
        { scope, name, signal, onProgress: (fraction) => onProgress({ phase, fraction }) },
      ),
    );
  await services.sharingService.shareFile(path, MIME_TYPE);
}

export async function shareFullBackup(appContext, name) {
  const lastBackupAt = getTimestamp();
  await shareBackupFile(appContext, { phase: "backup", scope: {}, name });
  await appContext.database.write((connection) => updateSettings(connection, { lastBackupAt }));
}

/** Lets the user pick a file, and imports it once `confirmChanges` agrees. Returns whether it was imported. */
export async function importPickedFile({ services, database, stores }, confirmChanges) {
  const pickedFile = await services.backupFiles.pickFile();
  if (!pickedFile) {
    return false;
  }
  return stores.backupStore
    .getState()
    .runTask({ phase: "check", fraction: 0 }, ({ signal, onProgress }) =>
      importBackup(
        { services, database },
        { pickedFile, confirmChanges, signal, onProgress: (fraction) => onProgress({ phase: "import", fraction }) },
      ),
    );
}
