import fs from "node:fs";
import nodePath from "node:path";
import { pathToFileURL } from "node:url";
import { DEFAULT_FREE_BYTE_COUNT } from "../../dev/createSimulatedDevice";

/** A FileStorage on real files below `rootDirectory`. Its I/O is synchronous, so it also completes under fake timers. */
export function createNodeFileStorage(rootDirectory) {
  const getAbsolutePath = (path) => nodePath.join(rootDirectory, path);

  function prepareTarget(path) {
    fs.mkdirSync(nodePath.dirname(getAbsolutePath(path)), { recursive: true });
    return getAbsolutePath(path);
  }

  async function openReader(path) {
    const descriptor = fs.openSync(getAbsolutePath(path), "r");
    return {
      async read(maxByteCount) {
        const bytes = new Uint8Array(maxByteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: async () => fs.closeSync(descriptor),
    };
  }

  async function openWriter(path) {
    const descriptor = fs.openSync(prepareTarget(path), "w");
    return { write: async (bytes) => fs.writeFileSync(descriptor, bytes), close: async () => fs.closeSync(descriptor) };
  }

  async function readBytes(path) {
    const { buffer, byteOffset, byteLength } = fs.readFileSync(getAbsolutePath(path));
    return new Uint8Array(buffer, byteOffset, byteLength);
  }

  /** Returns the sorted paths of all files below `directory`. */
  function listFiles(directory = "") {
    return fs
      .readdirSync(rootDirectory, { recursive: true })
      .filter((path) => path.startsWith(directory) && fs.statSync(getAbsolutePath(path)).isFile())
      .sort();
  }

  return {
    getAbsolutePath,
    prepareTarget,
    listFiles,
    openReader,
    openWriter,
    readBytes,
    getUri: (path) => pathToFileURL(getAbsolutePath(path)).href,
    getSize: async (path) => fs.statSync(getAbsolutePath(path), { throwIfNoEntry: false })?.size ?? null,
    readBase64: async (path) => fs.readFileSync(getAbsolutePath(path), "base64"),
    readText: async (path) => fs.readFileSync(getAbsolutePath(path), "utf8"),
    writeFile: async (path, content) => fs.writeFileSync(prepareTarget(path), content),
    move: async (sourcePath, targetPath) => fs.renameSync(getAbsolutePath(sourcePath), prepareTarget(targetPath)),
    copy: async (sourcePath, targetPath) => fs.copyFileSync(getAbsolutePath(sourcePath), prepareTarget(targetPath)),
    remove: async (path) => fs.rmSync(getAbsolutePath(path), { recursive: true, force: true }),
    getFreeByteCount: async () => DEFAULT_FREE_BYTE_COUNT,
  };
}
