import { getSettings, updateSettings } from "../database/settings";
import { LETTERHEAD_DIRECTORY, TEMPORARY_DIRECTORY } from "../domain/filePaths";

const LOGO_OPTIONS = { maxSidePx: 480, format: "png" };

/** Lets the user pick a logo, and returns the path of a temporary copy, or null. The system picker needs no permission. */
export async function pickLogo({ photoService, createId }) {
  const [sourceUri] = await photoService.pickImages(1);
  if (!sourceUri) {
    return null;
  }
  const temporaryPath = `${TEMPORARY_DIRECTORY}/logo-${createId()}.png`;
  await photoService.saveResizedImage(sourceUri, temporaryPath, LOGO_OPTIONS);
  return temporaryPath;
}

/** Saves the letterhead settings. `logoPath` is the stored path, a result of `pickLogo`, or null for no logo. */
export async function saveLetterhead({ services, database }, { logoPath, ...fields }) {
  const { fileStorage, createId } = services;
  const isNewLogo = logoPath?.startsWith(TEMPORARY_DIRECTORY);
  const storedPath = isNewLogo ? `${LETTERHEAD_DIRECTORY}/logo-${createId()}.png` : logoPath;
  if (isNewLogo) {
    await fileStorage.copy(logoPath, storedPath);
  }
  await database.write(async (connection) => {
    const { logoPath: previousPath } = await getSettings(connection);
    await updateSettings(connection, { ...fields, logoPath: storedPath });
    if (previousPath && previousPath !== storedPath) {
      connection.removeFileAfterCommit(previousPath);
    }
  });
}
