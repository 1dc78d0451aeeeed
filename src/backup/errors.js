import { UserFacingError } from "../domain/UserFacingError";

const BYTES_PER_MEGABYTE = 1e6;

/** `reason` is a key of `backup:errors`. */
export function createBackupError(reason, message, options) {
  return new UserFacingError(message, { messageKey: `backup:errors.${reason}`, articleId: "backup", ...options });
}

export async function assertFreeSpace(fileStorage, requiredByteCount) {
  const freeByteCount = await fileStorage.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw createBackupError(
      "noSpace",
      `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`,
      {
        articleId: "storage",
        values: {
          requiredMegabytes: Math.ceil(requiredByteCount / BYTES_PER_MEGABYTE),
          freeMegabytes: Math.floor(freeByteCount / BYTES_PER_MEGABYTE),
        },
      },
    );
  }
}
