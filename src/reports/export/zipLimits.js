import { UserFacingError } from "../../domain/UserFacingError";

// jszip writes no ZIP64 records, and a header field with all bits set tells a reader to look for one.
const MAX_ENTRY_COUNT = 0xffff - 1;
const MAX_BYTE_COUNT = 0xffffffff - 1;

export function assertWithinZipLimits({ entryCount = 0, byteCount = 0 }) {
  if (entryCount > MAX_ENTRY_COUNT || byteCount > MAX_BYTE_COUNT) {
    throw new UserFacingError(`ZIP limit exceeded: entryCount ${entryCount}, byteCount ${byteCount}`, {
      messageKey: "archive:errors.tooLarge",
      articleId: "export",
    });
  }
}
