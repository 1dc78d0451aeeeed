import { UserFacingError } from "./UserFacingError";

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Throws unless `requiredByteCount` is free. The text of `messageKey` gets `requiredMegabytes` and `freeMegabytes`. */
export async function assertFreeSpace(fileStorage, requiredByteCount, messageKey) {
  const freeByteCount = await fileStorage.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new UserFacingError(`freeByteCount ${freeByteCount} is below requiredByteCount ${requiredByteCount}`, {
      messageKey,
      values: {
        requiredMegabytes: Math.ceil(requiredByteCount / BYTES_PER_MEGABYTE),
        freeMegabytes: Math.floor(freeByteCount / BYTES_PER_MEGABYTE),
      },
      articleId: "storage",
    });
  }
}
