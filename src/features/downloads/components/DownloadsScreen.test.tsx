import { act, fireEvent, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { createTestSession, TEST_START_TIME } from "../../../testing/createTestPhone";
import { getFakePlayer, setFakeVideoFile } from "../../../testing/fakeExpoVideo";
import { renderScreen } from "../../../testing/renderScreen";
import { ACTIVE_ENTITLEMENT, FREE_ENTITLEMENT, serveEntitlement } from "../../../testing/serveCatalogue";
import { ItemRow } from "../../library/components/ItemRow";
import { PlayerScreen } from "../../player/components/PlayerScreen";
import { RESERVED_BYTES } from "../core/downloadList";
import {
  createDownloadPhone,
  DONUT,
  DRAIN_MS,
  NEW_STAR,
  PAID_BLOCK,
  STAR,
  startDownloads,
  TRANSFER_MS,
  type DownloadPhone,
} from "../testing/createDownloadPhone";
import { DownloadAllSheet } from "./DownloadAllSheet";
import { DownloadsScreen } from "./DownloadsScreen";
import { VideosScreen } from "./VideosScreen";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-video", () => jest.requireActual("../../../testing/fakeExpoVideo"));

const DAY_MS = 86_400_000;

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function restartWith(element: ReactElement, phone: DownloadPhone, session = createTestSession()) {
  await phone.startApp(session);
  await renderScreen(element, phone.getScope());
  await advanceTime(0);
}

async function press(label: string | RegExp, durationMs = 0) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(durationMs);
}

async function createPhoneWith(items = [STAR, PAID_BLOCK]) {
  const phone = createDownloadPhone(items);
  await startDownloads(phone, items);
  return phone;
}

function loseCacheAndServer(phone: DownloadPhone) {
  [...phone.storage.values.keys()]
    .filter((key) => key.includes("/cache/"))
    .forEach((key) => phone.storage.values.set(key, "{"));
  phone.adapters.fetch = () => new Promise(() => undefined);
}

describe("the Downloads screen", () => {
  it("shows each size and the total", async () => {
    await restartWith(<DownloadsScreen />, await createPhoneWith());
    expect(screen.getByText("2 MB used")).toBeOnTheScreen();
    expect(screen.getAllByText("4-way · 1 MB")).toHaveLength(2);
  });

  it("deletes one video after asking", async () => {
    const phone = await createPhoneWith();
    await restartWith(<DownloadsScreen />, phone);
    await press("Delete M · Star");
    expect(phone.listStates()).toHaveLength(2);
    await press("Delete");
    expect([phone.listStates(), phone.listFileSizes()]).toEqual([["block done"], [1_000_000]]);
  });

  it("is empty after Delete all", async () => {
    const phone = await createPhoneWith();
    await restartWith(<DownloadsScreen />, phone);
    await press(/^Delete all/);
    await press("Delete");
    expect(screen.getByText("Nothing saved for the dropzone yet")).toBeOnTheScreen();
    expect(phone.listFileSizes()).toEqual([]);
  });

  it("lists an expired video as locked, and leads to the Paywall", async () => {
    const phone = await createPhoneWith();
    serveEntitlement(phone.api, FREE_ENTITLEMENT);
    await restartWith(<DownloadsScreen />, phone);
    await press(/Locked$/);
    expect(router.push).toHaveBeenCalledWith("/paywall?itemId=block");
  });

  it("does not ask to renew while the subscription cannot be checked", async () => {
    const phone = await createPhoneWith();
    phone.advanceClock(Date.parse(ACTIVE_ENTITLEMENT.expiresAt ?? "") - Date.parse(TEST_START_TIME) + 4 * DAY_MS);
    phone.setNetwork("offline");
    await restartWith(<DownloadsScreen />, phone);
    expect(screen.getByText(/^1 video is locked until we can check your subscription/)).toBeOnTheScreen();
  });

  it("shows the saved poster with an unreadable cache and a server that never answers", async () => {
    const phone = await createPhoneWith([{ ...STAR, posterKey: "poster.jpg" }]);
    loseCacheAndServer(phone);
    await restartWith(<DownloadsScreen />, phone);
    await advanceTime(1);
    const { source } = screen.getByTestId("item-poster", { includeHiddenElements: true }).props;
    expect(JSON.stringify(source)).toMatch(/file:.*\.jpg/);
  });

  it("keeps the screen awake while the queue runs", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR], 0);
    await restartWith(<DownloadsScreen />, phone);
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("lets the screen sleep while the queue waits for signal", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR], 0);
    phone.setNetwork("offline");
    await restartWith(<DownloadsScreen />, phone);
    expect(useKeepAwake).not.toHaveBeenCalled();
  });

  it("offers no Retry for a video that was withdrawn before it was saved", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR], 0);
    phone.publishItems([]);
    await restartWith(<DownloadsScreen />, phone);
    expect(screen.getByLabelText("M · Star, 4-way, 1 MB, No longer available")).toBeOnTheScreen();
  });

  it("recovers from an unreadable index with Retry", async () => {
    const phone = await createPhoneWith();
    const { getItem } = phone.storage;
    phone.storage.getItem = (key) =>
      key.endsWith("/downloads") ? Promise.reject(new Error("Database error")) : getItem(key);
    await restartWith(<DownloadsScreen />, phone);
    phone.storage.getItem = getItem;
    await press("Retry");
    expect(screen.getByText("2 MB used")).toBeOnTheScreen();
  });

  it("discards a corrupt index and its files on request", async () => {
    const phone = await createPhoneWith();
    phone.storage.values.set("user/user-1/data/downloads", "{");
    await restartWith(<DownloadsScreen />, phone);
    await press("Start again");
    await press("Delete downloads");
    expect(screen.getByText("Nothing saved for the dropzone yet")).toBeOnTheScreen();
    expect(phone.listFileSizes()).toEqual([]);
  });
});

describe("a Library row", () => {
  it("goes from Download through progress to Downloaded", async () => {
    await restartWith(<ItemRow item={STAR} />, createDownloadPhone());
    await press("Download M · Star", TRANSFER_MS / 2);
    expect(screen.getByLabelText("Cancel download of M · Star")).toHaveAccessibilityValue({ text: "50%" });
    await advanceTime(TRANSFER_MS);
    expect(screen.getByLabelText("Downloaded. Delete M · Star")).toBeOnTheScreen();
  });

  it("says when there is not enough storage", async () => {
    const phone = createDownloadPhone();
    phone.disk.freeBytes = RESERVED_BYTES;
    await restartWith(<ItemRow item={STAR} />, phone);
    await press("Download M · Star");
    expect(screen.getByText("Not enough storage. Free up 1 MB and try again.")).toBeOnTheScreen();
  });
});

describe("Download all", () => {
  const sheet = <DownloadAllSheet title="Round 1" items={[STAR, DONUT, PAID_BLOCK]} isOpen onClose={jest.fn()} />;

  it("totals only the videos that are not on the phone", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR]);
    await restartWith(sheet, phone);
    expect(screen.getByText("2 MB")).toBeOnTheScreen();
    expect(screen.getByText("2 videos · 1 already in Downloads")).toBeOnTheScreen();
  });

  it("offers no quality when each video has only one", async () => {
    const items = [{ ...STAR, renditions: STAR.renditions.slice(0, 1) }];
    await restartWith(
      <DownloadAllSheet title="M" items={items} isOpen onClose={jest.fn()} />,
      createDownloadPhone(items),
    );
    expect(screen.queryByLabelText("Download quality")).toBeNull();
  });

  it("totals the chosen quality", async () => {
    await restartWith(sheet, createDownloadPhone());
    await press("High");
    expect(screen.getByText("6 MB")).toBeOnTheScreen();
  });

  it("leaves out locked videos", async () => {
    const phone = createDownloadPhone(undefined, FREE_ENTITLEMENT);
    await restartWith(sheet, phone);
    await press("Download 2 videos", DRAIN_MS);
    expect(phone.listStates()).toEqual(["star done", "donut done"]);
  });
});

describe("a round's videos", () => {
  const videos = [
    { ...STAR, formationCodes: ["M"] },
    { ...DONUT, formationCodes: ["J"] },
  ];
  const round = <VideosScreen discipline="4way" codes={["M", "J", "K"]} title="Round 1" />;

  it("count the saved ones during the download", async () => {
    const phone = createDownloadPhone(videos);
    await startDownloads(phone, videos, TRANSFER_MS * 1.5);
    await restartWith(round, phone);
    expect(screen.getByText("1 of 2 saved")).toBeOnTheScreen();
  });

  it("say when all are saved", async () => {
    await restartWith(round, await createPhoneWith(videos));
    expect(screen.getByText("Saved. Ready to watch with no signal.")).toBeOnTheScreen();
  });

  it("are not called ready while a saved one is locked", async () => {
    const phone = await createPhoneWith(videos.map((video) => ({ ...video, free: false })));
    serveEntitlement(phone.api, FREE_ENTITLEMENT);
    await restartWith(round, phone);
    expect(screen.queryByText(/Ready to watch/)).toBeNull();
  });

  it("play with one tap", async () => {
    await restartWith(round, createDownloadPhone(videos));
    await press(/^J · Donut/);
    expect(router.push).toHaveBeenCalledWith("/player/donut");
  });

  it("name the formations that have no video", async () => {
    await restartWith(round, createDownloadPhone(videos));
    expect(screen.getByText("No video of K yet.")).toBeOnTheScreen();
  });
});

describe("the player", () => {
  afterEach(() => setFakeVideoFile());

  it("does not restart a stream when its download finishes", async () => {
    const phone = createDownloadPhone();
    await startDownloads(phone, [STAR], 0);
    await restartWith(<PlayerScreen itemId="star" />, phone);
    await advanceTime(2 * TRANSFER_MS);
    expect([phone.listStates(), getFakePlayer().loadedUris]).toEqual([["star done"], [expect.stringMatching(/^http/)]]);
  });

  it("does not blame the signal for a saved file that fails", async () => {
    setFakeVideoFile({ getResponse: () => "error" });
    await restartWith(<PlayerScreen itemId="star" />, await createPhoneWith());
    await advanceTime(1_000);
    expect(screen.getByText(/delete it in Downloads and download it again/)).toBeOnTheScreen();
  });

  it("plays a download with an expired token, an unreadable cache and a server that never answers", async () => {
    const phone = await createPhoneWith();
    loseCacheAndServer(phone);
    await restartWith(<PlayerScreen itemId="block" />, phone, createTestSession("user-1", "2020-01-01T00:00:00Z"));
    expect(screen.getByText("Playing from this phone")).toBeOnTheScreen();
  });

  it("plays the saved version of a replaced video", async () => {
    const phone = await createPhoneWith();
    phone.publishItems([NEW_STAR]);
    await restartWith(<PlayerScreen itemId="star" />, phone);
    expect(screen.getByText(/of 180$/)).toBeOnTheScreen();
  });

  it("refuses a withdrawn video, offline too", async () => {
    const phone = await createPhoneWith();
    phone.publishItems([]);
    await phone.startApp();
    phone.setNetwork("offline");
    await restartWith(<PlayerScreen itemId="star" />, phone);
    expect(screen.getByText("This video is no longer available")).toBeOnTheScreen();
  });

  it("asks about the frame on screen", async () => {
    await restartWith(<PlayerScreen itemId="star" startSec={2} />, await createPhoneWith());
    await press("Ask about this");
    expect(router.push).toHaveBeenCalledWith("/ask/new?itemId=star&videoTimeSec=2.017");
  });
});
