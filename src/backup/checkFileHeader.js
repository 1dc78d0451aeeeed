import { SCHEMA_VERSION } from "../database/migrations";
import { createBackupError } from "./errors";
import { APPLICATION_ID } from "./format";

// The layout of the header is given in https://www.sqlite.org/fileformat.html.
const HEADER_BYTE_COUNT = 100;
const HEADER_PREFIX = "SQLite format 3\0";
const BYTE_OFFSETS = { pageSize: 16, pageCount: 28, userVersion: 60, applicationId: 68 };

/** Throws unless the file at `path` starts like a complete backup file that this version can read. */
export async function checkFileHeader(fileStorage, path) {
  const reader = await fileStorage.openReader(path);
  const header = await reader.read(HEADER_BYTE_COUNT).finally(reader.close);
  const byteCount = await fileStorage.getSize(path);

  if (!HEADER_PREFIX.startsWith(String.fromCharCode(...header.subarray(0, HEADER_PREFIX.length)))) {
    throw createBackupError("notGaugebook", `No SQLite header at path ${path}`);
  }
  if (byteCount < HEADER_BYTE_COUNT) {
    throw createBackupError("truncated", `byteCount ${byteCount} is less than the size of a SQLite header`);
  }

  const view = new DataView(header.buffer, header.byteOffset);
  const applicationId = view.getUint32(BYTE_OFFSETS.applicationId);
  const userVersion = view.getUint32(BYTE_OFFSETS.userVersion);
  const expectedByteCount = view.getUint16(BYTE_OFFSETS.pageSize) * view.getUint32(BYTE_OFFSETS.pageCount);
  if (applicationId !== APPLICATION_ID) {
    throw createBackupError("notGaugebook", `Unknown application_id: ${applicationId}`);
  }
  if (userVersion > SCHEMA_VERSION) {
    throw createBackupError("newerVersion", `user_version ${userVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  if (byteCount < expectedByteCount) {
    throw createBackupError("truncated", `byteCount ${byteCount} is less than expectedByteCount ${expectedByteCount}`);
  }
}
