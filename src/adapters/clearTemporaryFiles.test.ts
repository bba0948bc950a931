import { Image } from "expo-image";
import { resetFakeDisk } from "../testing/fakeExpoFileSystem";
import { clearTemporaryFiles } from "./clearTemporaryFiles";

jest.mock("expo-file-system", () => ({
  ...jest.requireActual("../testing/fakeExpoFileSystem"),
  Paths: { cache: "file:///cache" },
}));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

test("deletes exports, picked media and cached images, and keeps the fonts", async () => {
  const disk = resetFakeDisk();
  disk.directories = new Set(["file:///cache", "file:///cache/ImagePicker", "file:///cache/Print"]);
  const paths = ["League.pdf", "Results.csv", "ImagePicker/a.jpg", "Print/b.pdf", "ExponentAsset-1.ttf"];
  disk.files = new Map(paths.map((path) => [`file:///cache/${path}`, 1]));

  await clearTemporaryFiles();

  expect([...disk.files.keys()]).toEqual(["file:///cache/ExponentAsset-1.ttf"]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
