import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { MediaImage } from "./MediaImage";

async function renderImage({ cachePath = null as string | null, isOffline = false } = {}) {
  jest.spyOn(Image, "getCachePathAsync").mockResolvedValue(cachePath);
  const phone = createTestPhone();
  let urlCount = 0;
  phone.api.setHandler("GET /media/a.jpg", () => ({ url: `url-${++urlCount}`, expiresAt: "2099-01-01T00:00:00Z" }));
  if (isOffline) phone.setNetwork("offline");
  await renderScreen(<MediaImage mediaKey="a.jpg" accessibilityLabel="The door" />, await phone.launchSignedIn());
  return phone;
}

const getImageProps = () => screen.UNSAFE_getByType(Image).props;
const waitForUri = (uri: string) => waitFor(() => expect(getImageProps().source.uri).toBe(uri));
const failLoading = () => act(() => getImageProps().onError({ error: "Load failed" }));

test("opens a cached picture from disk with no media request", async () => {
  const phone = await renderImage({ cachePath: "/cache/a" });
  await waitForUri("file:///cache/a");
  expect(phone.api.requests.filter(({ path }) => path.startsWith("/media"))).toEqual([]);
});

test("caches a download on disk under its media key", async () => {
  await renderImage();
  await waitForUri("url-1");
  expect(getImageProps()).toMatchObject({ source: { cacheKey: "a.jpg" }, cachePolicy: "memory-disk" });
});

test("downloads the picture when the cached file fails to load", async () => {
  await renderImage({ cachePath: "/cache/a" });
  await waitForUri("file:///cache/a");
  failLoading();
  await waitForUri("url-1");
});

test("offers Retry once a second URL has failed too", async () => {
  await renderImage();
  await waitForUri("url-1");
  failLoading();
  await waitForUri("url-2");
  failLoading();

  fireEvent.press(screen.getByRole("button", { name: "Couldn't load this picture. Retry" }));

  await waitForUri("url-3");
});

test("says that an unseen picture is not saved while offline", async () => {
  await renderImage({ isOffline: true });
  expect(await screen.findByText("Not saved on this phone yet")).toBeOnTheScreen();
});

test("loads an unseen picture on reconnect", async () => {
  const phone = await renderImage({ isOffline: true });
  await screen.findByText("Not saved on this phone yet");
  act(() => phone.setNetwork("wifi"));
  await waitForUri("url-1");
});
