import { Directory, File, FileMode, Paths } from "expo-file-system";

function getFile(path) {
  return new File(Paths.document, path);
}

/** Returns the File at `path`, after creating its parent directories. */
export function prepareTargetFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Moves a file that a native module wrote to the cache directory, which the system may purge, to `targetPath`. */
export function moveFromCache(sourceUri, targetPath) {
  return new File(sourceUri).move(prepareTargetFile(targetPath), { overwrite: true });
}

/** @type {import("./types").FileStorage} */
export const fileStorage = {
  getUri: (path) => getFile(path).uri,
  readBytes: async (path) => getFile(path).bytes(),
  readBase64: async (path) => getFile(path).base64(),
  readText: async (path) => getFile(path).text(),
  writeFile: async (path, content) => prepareTargetFile(path).write(content),
  move: async (sourcePath, targetPath) => getFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true }),
  copy: async (sourcePath, targetPath) => getFile(sourcePath).copy(prepareTargetFile(targetPath), { overwrite: true }),
  getFreeByteCount: async () => Paths.availableDiskSpace,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) {
      const entry = isDirectory ? new Directory(Paths.document, path) : getFile(path);
      entry.delete();
    }
  },

  async openReader(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    return { read: async (maxByteCount) => handle.readBytes(maxByteCount), close: async () => handle.close() };
  },

  async openWriter(path) {
    const file = prepareTargetFile(path);
    // On iOS open() needs an existing file.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
};
