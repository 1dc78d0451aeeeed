import { Buffer } from "buffer";
import { createStore, delMany, entries, set } from "idb-keyval";
import { DEFAULT_FREE_BYTE_COUNT } from "../createSimulatedDevice";

/** A FileStorage on IndexedDB, with `getBlob` for the other browser stand-ins. `writeFile` also accepts a Blob. */
export async function createBrowserFileStorage() {
  const store = createStore("gaugebook", "files");
  const blobs = new Map(await entries(store));
  const objectUrls = new WeakMap();

  function getBlob(path) {
    if (!blobs.has(path)) {
      throw new Error(`No file at path: ${path}`);
    }
    return blobs.get(path);
  }

  function getUri(path) {
    const blob = blobs.get(path) ?? new Blob();
    if (!objectUrls.has(blob)) {
      objectUrls.set(blob, URL.createObjectURL(blob));
    }
    return objectUrls.get(blob);
  }

  async function writeFile(path, content) {
    const blob = new Blob([content]);
    await set(path, blob, store);
    blobs.set(path, blob);
  }

  async function remove(path) {
    const removedPaths = [...blobs.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
    await delMany(removedPaths, store);
    removedPaths.forEach((key) => blobs.delete(key));
  }

  async function move(sourcePath, targetPath) {
    await writeFile(targetPath, getBlob(sourcePath));
    await remove(sourcePath);
  }

  async function openReader(path) {
    const blob = getBlob(path);
    let offset = 0;
    return {
      async read(maxByteCount) {
        const chunk = blob.slice(offset, offset + maxByteCount);
        offset += chunk.size;
        return new Uint8Array(await chunk.arrayBuffer());
      },
      close: async () => {},
    };
  }

  async function openWriter(path) {
    const chunks = [];
    return {
      write: async (bytes) => void chunks.push(new Blob([bytes])),
      close: () => writeFile(path, new Blob(chunks)),
    };
  }

  return {
    getBlob,
    getUri,
    writeFile,
    remove,
    move,
    openReader,
    openWriter,
    getSize: async (path) => blobs.get(path)?.size ?? null,
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    readBase64: async (path) => Buffer.from(await getBlob(path).arrayBuffer()).toString("base64"),
    readText: async (path) => getBlob(path).text(),
    copy: async (sourcePath, targetPath) => writeFile(targetPath, getBlob(sourcePath)),
    getFreeByteCount: async () => DEFAULT_FREE_BYTE_COUNT,
  };
}
