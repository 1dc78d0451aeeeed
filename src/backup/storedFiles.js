import { createBackupError } from "./errors";
import { CHUNK_BYTE_COUNT } from "./format";

/** Copies a file into the backup database `target`, one chunk at a time. */
export async function storeFile(target, fileStorage, { path, byteCount }) {
  await target.insertRow("backup_files", { path, byteCount });
  const reader = await fileStorage.openReader(path);
  try {
    let byteOffset = 0;
    let bytes = await reader.read(CHUNK_BYTE_COUNT);
    while (bytes.length > 0) {
      await target.insertRow("backup_file_chunks", { path, byteOffset, bytes });
      byteOffset += bytes.length;
      bytes = await reader.read(CHUNK_BYTE_COUNT);
    }
  } finally {
    await reader.close();
  }
}

async function getChunk(source, path, byteOffset) {
  const chunk = await source.getFirst(
    "SELECT bytes FROM backup_file_chunks WHERE path = ? AND byte_offset = ? AND length(bytes) > 0",
    [path, byteOffset],
  );
  if (!chunk) {
    throw createBackupError("damaged", `No chunk at byteOffset ${byteOffset} of path ${path}`);
  }
  return chunk.bytes;
}

/** Writes the file at `path` from the backup database `source`, unless it was already missing when that was made. */
export async function extractFile(source, fileStorage, path) {
  const file = await source.getFirst("SELECT byte_count FROM backup_files WHERE path = ?", [path]);
  if (!file) {
    return;
  }
  const writer = await fileStorage.openWriter(path);
  try {
    let byteOffset = 0;
    while (byteOffset < file.byteCount) {
      const bytes = await getChunk(source, path, byteOffset);
      await writer.write(bytes);
      byteOffset += bytes.length;
    }
  } finally {
    await writer.close();
  }
}
