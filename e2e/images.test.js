import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import sharp from "sharp";
import { startPreview } from "./support/startPreview.js";

const preview = await startPreview();
after(() => preview.close());

/** Returns the bytes of the first `fileCount` images that the app writes after `triggerWrites`. */
async function collectWrittenFiles(app, fileCount, triggerWrites) {
  await app.page.evaluate(async () => {
    const { services } = await globalThis.devEnvironment;
    globalThis.writtenFiles = [];
    const recordOutput =
      (writeImage) =>
      async (source, outputPath, ...options) => {
        await writeImage(source, outputPath, ...options);
        globalThis.writtenFiles.push(await services.fileStorage.readBase64(outputPath));
      };
    services.captureView = recordOutput(services.captureView);
    services.photoService.saveResizedImage = recordOutput(services.photoService.saveResizedImage);
  });
  await triggerWrites();
  await app.page.waitForFunction((count) => globalThis.writtenFiles.length >= count, fileCount);
  const files = await app.page.evaluate(() => globalThis.writtenFiles);
  return files.map((base64) => Buffer.from(base64, "base64"));
}

async function getDimensions(image) {
  const { width, height } = await sharp(image).metadata();
  return [width, height];
}

describe("a chart image that is captured in dark mode", () => {
  let chartImage;

  before(async () => {
    const app = await preview.openApp({ colorScheme: "dark", deviceScaleFactor: 3 });
    const { pass } = await app.loadSampleData("pointResults");
    // The runner of a measured point opens its result and starts the capture.
    [chartImage] = await collectWrittenFiles(app, 1, () => app.openScreen("Runner", pass));
    await app.close();
  });

  test("has the resolution for print", async () => {
    assert.deepEqual(await getDimensions(chartImage), [1080, 540]);
  });

  test("has a white background", async () => {
    const pixels = await sharp(chartImage).removeAlpha().raw().toBuffer();

    assert.deepEqual([...pixels.subarray(0, 3)], [255, 255, 255]);
  });

  test("contains the line in the colour of its quantity", async () => {
    const pixels = await sharp(chartImage).removeAlpha().raw().toBuffer();

    assert.ok(pixels.includes(Buffer.from("f97316", "hex")));
  });
});

describe("a photo from the library", () => {
  /** Adds a JPEG whose EXIF data has a location and a rotation by 90°. Returns the stored photo and its preview. */
  async function addRotatedPhoto(width, height) {
    const buffer = await sharp({ create: { width, height, channels: 3, background: "grey" } })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "53/1 33/1 0/1" } })
      .jpeg()
      .toBuffer();
    const app = await preview.openApp();
    const { pass } = await app.loadSampleData("pointResults");
    await app.openScreen("PhotoCapture", pass);
    const images = await collectWrittenFiles(app, 2, () =>
      app.pickFile("Library", { name: "photo.jpg", mimeType: "image/jpeg", buffer }),
    );
    await app.close();
    return images;
  }

  test("is stored upright at 1600 px, with a preview at 800 px", async () => {
    const images = await addRotatedPhoto(4000, 3000);

    assert.deepEqual(await Promise.all(images.map(getDimensions)), [
      [1200, 1600],
      [600, 800],
    ]);
  });

  test("is not enlarged", async () => {
    const [photo] = await addRotatedPhoto(400, 300);

    assert.deepEqual(await getDimensions(photo), [300, 400]);
  });

  test("loses its location data", async () => {
    const [photo] = await addRotatedPhoto(400, 300);

    assert.equal((await sharp(photo).metadata()).exif, undefined);
  });
});
