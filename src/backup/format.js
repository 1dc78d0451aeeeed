export const FILE_EXTENSION = "gaugebook";
export const MIME_TYPE = "application/octet-stream";

/** SQLite's `application_id` of a backup file: the ASCII codes of "GAUG". */
export const APPLICATION_ID = 0x47415547;

export const CHUNK_BYTE_COUNT = 256 * 1024;

/** The tables that a backup file has in addition to the app's schema. */
export const BACKUP_TABLES = `
CREATE TABLE backup_files (
  path TEXT PRIMARY KEY NOT NULL,
  byte_count INTEGER NOT NULL
);

CREATE TABLE backup_file_chunks (
  path TEXT NOT NULL REFERENCES backup_files (path),
  byte_offset INTEGER NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (path, byte_offset)
);
`;
