// All paths are relative to the app's document directory, because its absolute path changes with an iOS update.

/** Emptied at every start, so an operation that is killed leaves no partial file. */
export const TEMPORARY_DIRECTORY = "temporary";
export const LETTERHEAD_DIRECTORY = "letterhead";
export const JOBS_DIRECTORY = "jobs";

/** Returns the directory of a job's photos, chart images, signatures and PDF. */
export function getJobDirectory(jobId) {
  return `${JOBS_DIRECTORY}/${jobId}`;
}

// Characters that Windows forbids or that are invalid in a file URI, control characters, and text direction overrides.
const FORBIDDEN_CHARACTER_PATTERN = /[<>:"/\\|?*%#[\]{}^`\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

// 55 code points of at most 4 UTF-8 bytes leave 35 of a file name's 255 bytes for a suffix and the extension.
const MAX_BASE_NAME_LENGTH = 55;

/** Converts user text to a file name (without extension) that is valid on Windows, iOS and Android. */
export function sanitizeFileName(text) {
  const cleanText = text.normalize("NFC").replace(FORBIDDEN_CHARACTER_PATTERN, " ").replace(/\s+/g, " ");
  const baseName = Array.from(cleanText.replace(/^[. ]+/, ""))
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join("")
    .replace(/[. ]+$/, "");
  return baseName === "" || RESERVED_NAME_PATTERN.test(baseName) ? `_${baseName}` : baseName;
}
