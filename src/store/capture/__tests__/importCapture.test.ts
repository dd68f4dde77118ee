import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { PhotoError, StorageFullError } from "../../../types";
import { createAppStore } from "../../createAppStore";
import { importCapture } from "../importCapture";

const PHOTO = { uri: "photo.jpg", width: 0, height: 0 };

function importPhoto(services) {
  return createAppStore(services).dispatch(importCapture(PHOTO));
}

async function expectNothingLeft({ repository, imageStore, imageProcessor }) {
  expect(await repository.listUnfinishedCaptures()).toEqual([]);
  expect(await imageStore.listImages()).toEqual([]);
  expect(imageProcessor.liveImageIds.size).toBe(0);
}

it("saves a pending capture with its photo and thumbnail", async () => {
  const services = createFakeServices();

  const capture = await services.repository.getCapture(await importPhoto(services));

  expect(capture).toMatchObject({ ocrStatus: "pending", correctedPath: null, width: 1600 });
  expect(await services.imageStore.listImages()).toEqual([
    capture.originalPath,
    capture.thumbnailPath,
  ]);
});

it("writes the files before the row that names them", async () => {
  const services = createFakeServices();
  let pathsAtRowWrite;
  services.repository.createCapture = async () => {
    pathsAtRowWrite = await services.imageStore.listImages();
  };

  await importPhoto(services);

  expect(pathsAtRowWrite).toHaveLength(2);
});

it("leaves nothing behind when the photo cannot be decoded", async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.imageProcessor, "decodeImage")
    .mockRejectedValue(new PhotoError("truncated", "bytes end early"));

  await expect(importPhoto(services)).rejects.toMatchObject({ reason: "truncated" });

  await expectNothingLeft(services);
});

it("leaves nothing behind when the disk fills at the second file", async () => {
  const services = createFakeServices();
  const { writeImage } = services.imageStore;
  jest
    .spyOn(services.imageStore, "writeImage")
    .mockImplementationOnce(writeImage)
    .mockRejectedValueOnce(new StorageFullError());

  await expect(importPhoto(services)).rejects.toThrow(StorageFullError);

  await expectNothingLeft(services);
});

it("leaves nothing behind when the disk fills at the row", async () => {
  const services = createFakeServices();
  jest.spyOn(services.repository, "createCapture").mockRejectedValue(new StorageFullError());

  await expect(importPhoto(services)).rejects.toThrow(StorageFullError);

  await expectNothingLeft(services);
});
