import { Image, type ImageRef } from "expo-image";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { useCachePictures } from "./useCachePictures";

const PICTURES = ["cached", "new"].map((mediaKey) => ({ mediaKey, caption: "", width: 4, height: 3 }));
const SIGNED_URL = { url: "http://127.0.0.1/files/new.jpg", expiresAt: "2099-01-01T00:00:00Z" };

function Gallery() {
  useCachePictures(PICTURES);
  return null;
}

async function renderGallery(network: "wifi" | "offline") {
  jest.spyOn(Image, "getCachePathAsync").mockImplementation(async (key) => (key === "cached" ? "/cache/a" : null));
  jest.spyOn(Image, "loadAsync").mockResolvedValue({ release: jest.fn() } as unknown as ImageRef);
  const phone = createTestPhone();
  phone.api.setHandler("GET /media/new", () => SIGNED_URL);
  phone.setNetwork(network);
  await renderScreen(<Gallery />, await phone.launchSignedIn());
}

test("loads only the pictures that are not on disk, under their media keys", async () => {
  await renderGallery("wifi");
  expect(jest.mocked(Image.loadAsync).mock.calls).toEqual([[{ uri: SIGNED_URL.url, cacheKey: "new" }]]);
});

test("loads nothing while offline", async () => {
  await renderGallery("offline");
  expect(Image.loadAsync).not.toHaveBeenCalled();
});
