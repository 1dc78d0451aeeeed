import { finishSampleJob } from "../../dev/sampleData/finishSampleJob";
import { measureJobPoint } from "../../dev/sampleData/measureJobPoint";
import { createTestEnvironment } from "../../test/support/createTestEnvironment";
import { redoJobPoint } from "../database/attempts";
import { createQuickJob } from "../database/jobCreation";
import { deletePhoto, listPhotos } from "../database/photos";
import { savePhoto } from "./savePhoto";

let environment, jobId, jobPointId;

beforeEach(async () => {
  environment = await createTestEnvironment();
  ({ jobId, jobPointId } = await environment.database.write((connection) =>
    createQuickJob(connection, { templateId: "hot-tap", name: "Hot tap" }),
  ));
});

const addPhoto = () => savePhoto(environment, jobPointId, "file:///cache/picture.jpg");
const listStoredPhotos = () => environment.database.read((connection) => listPhotos(connection, jobPointId));

async function countPhotoFiles() {
  const { photoService, fileStorage } = environment.services;
  const sizes = await Promise.all(
    photoService.saveResizedImage.mock.calls.map(([, path]) => fileStorage.getSize(path)),
  );
  return sizes.filter((size) => size !== null).length;
}

async function deleteFirstPhoto() {
  const [photo] = await listStoredPhotos();
  await environment.database.write((connection) => deletePhoto(connection, photo.id));
}

test("re-encodes a photo at 1600 px, with a copy at 800 px", async () => {
  await addPhoto();

  const [{ filePath, previewPath }] = await listStoredPhotos();
  expect(environment.services.photoService.saveResizedImage.mock.calls).toEqual([
    ["file:///cache/picture.jpg", filePath, { maxSidePx: 1600, format: "jpeg" }],
    [expect.stringContaining(filePath), previewPath, { maxSidePx: 800, format: "jpeg" }],
  ]);
});

test("refuses the eleventh of concurrent photos", async () => {
  const results = await Promise.allSettled(Array.from({ length: 11 }, addPhoto));

  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { messageKey: "photos:limit.message" } },
  ]);
});

test("leaves no file if its row cannot be written", async () => {
  environment.simulatedDevice.setState({ isWritingFailing: true });

  await expect(addPhoto()).rejects.toThrow("isWritingFailing");

  expect(await countPhotoFiles()).toBe(0);
});

test("deleting a photo removes only its two files", async () => {
  await addPhoto();
  await addPhoto();

  await deleteFirstPhoto();

  expect(await countPhotoFiles()).toBe(2);
});

test("a photo stays with its point after Redo", async () => {
  await addPhoto();
  await environment.database.write((connection) => measureJobPoint(connection, jobPointId, { values: 58 }));

  await environment.database.write((connection) => redoJobPoint(connection, jobPointId));

  expect(await listStoredPhotos()).toHaveLength(1);
});

test.each([
  ["adding", addPhoto],
  ["deleting", deleteFirstPhoto],
])("a finished job refuses %s a photo", async (title, changePhotos) => {
  await addPhoto();
  await environment.database.write((connection) => measureJobPoint(connection, jobPointId, { values: 58 }));
  await finishSampleJob(environment, jobId);

  await expect(changePhotos()).rejects.toMatchObject({ messageKey: "jobs:errors.readOnly" });
});
