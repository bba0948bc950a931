import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { createPreferencesStore } from "../../../services/createPreferencesStore";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestVideo } from "../../../testing/createTestItem";
import { getFakePlayer, setFakeVideoFile } from "../../../testing/fakeExpoVideo";
import { LOAD_DURATION_MS } from "../../../testing/FakeVideoPlayer";
import { ACTIVE_ENTITLEMENT, serveCatalogue } from "../../../testing/serveCatalogue";
import { SAVE_DELAY_MS } from "../hooks/useSavePosition";
import { STALL_TIMEOUT_MS } from "../services/connectSource";
import {
  advanceTime,
  countMediaRequests,
  createPlayerPhone,
  pressControl,
  renderLoaded,
  renderPlayer,
  URL_LIFETIME_MS,
} from "../testing/renderPlayer";
import { PlayerScreen } from "./PlayerScreen";

jest.mock("expo-video", () => jest.requireActual("../../../testing/fakeExpoVideo"));

const MEDIA_ROUTE = "GET /media/video-1-standard.mp4";
const PAID_VIDEO = createTestVideo({ free: false });

function failFirstUrl(response: "error" | "silence") {
  setFakeVideoFile({ getResponse: (uri) => (uri.endsWith("signature=1") ? response : "data") });
}

async function launchWithHighQuality(phone: ReturnType<typeof createPlayerPhone>) {
  const scope = await phone.launchSignedIn();
  await scope.getService(createPreferencesStore).update((value) => ({ ...value, downloadQuality: "high" }));
  await renderPlayer(phone);
}

describe("access", () => {
  test("a locked video opens the Paywall and requests no media", async () => {
    const phone = createPlayerPhone({ items: [PAID_VIDEO] });
    await renderPlayer(phone);
    expect(router.replace).toHaveBeenCalledWith("/paywall?itemId=video-1");
    expect(countMediaRequests(phone)).toBe(0);
  });

  test("a subscriber's video plays with no detour to the Paywall", async () => {
    await renderPlayer(createPlayerPhone({ items: [PAID_VIDEO], entitlement: ACTIVE_ENTITLEMENT }));
    expect(getFakePlayer().playing).toBe(true);
    expect(router.replace).not.toHaveBeenCalled();
  });

  test("the server's 403 opens the Paywall", async () => {
    const phone = createPlayerPhone({ items: [PAID_VIDEO], entitlement: ACTIVE_ENTITLEMENT });
    phone.api.setHandler(MEDIA_ROUTE, () => createErrorResponse(403, "subscription_required"));
    await renderPlayer(phone);
    expect(router.replace).toHaveBeenCalledWith("/paywall?itemId=video-1");
  });

  test("a video that the catalogue no longer lists is reported as withdrawn", async () => {
    await renderPlayer(createPlayerPhone({ items: [] }));
    expect(screen.getByText("This video is no longer available")).toBeOnTheScreen();
  });

  test("a video whose media answers 404 is reported as withdrawn", async () => {
    const phone = createPlayerPhone();
    phone.api.setHandler(MEDIA_ROUTE, () => createErrorResponse(404, "not_found"));
    await renderPlayer(phone);
    expect(screen.getByText("This video is no longer available")).toBeOnTheScreen();
  });
});

describe("the rendition", () => {
  test("follows the quality setting", async () => {
    await launchWithHighQuality(createPlayerPhone());
    expect(getFakePlayer().loadedUris).toEqual([expect.stringContaining("video-1-high.mp4")]);
  });

  test("falls back to the only one that exists", async () => {
    const renditions = createTestVideo().renditions.slice(0, 1);
    await launchWithHighQuality(createPlayerPhone({ items: [createTestVideo({ renditions })] }));
    expect(getFakePlayer().loadedUris).toEqual([expect.stringContaining("video-1-standard.mp4")]);
  });
});

describe("recovery", () => {
  test("Play after the URL's expiry resumes in place on a new URL", async () => {
    const phone = createPlayerPhone();
    await renderPlayer(phone, 2);
    phone.advanceClock(URL_LIFETIME_MS);
    failFirstUrl("silence");

    await pressControl("Play");
    await advanceTime(LOAD_DURATION_MS);

    expect(getFakePlayer()).toMatchObject({ playing: true, displayedFrameIndex: 60 });
    expect(router.replace).not.toHaveBeenCalled();
  });

  test("a player error after the URL's expiry is not shown", async () => {
    const phone = createPlayerPhone();
    await renderPlayer(phone, 2);
    phone.advanceClock(URL_LIFETIME_MS);

    getFakePlayer().setStatus("error");
    await advanceTime(0);
    await advanceTime(LOAD_DURATION_MS);

    expect(screen.queryByText("Couldn't play this video")).toBeNull();
    expect(getFakePlayer()).toMatchObject({ status: "readyToPlay", displayedFrameIndex: 60 });
  });

  test.each([
    ["error", LOAD_DURATION_MS],
    ["silence", STALL_TIMEOUT_MS + 1000],
  ] as const)("a step that meets %s is completed on a new URL", async (response, recoveryMs) => {
    await renderPlayer(createPlayerPhone(), 2);
    failFirstUrl(response);

    await pressControl("Next frame");
    await advanceTime(recoveryMs);

    expect(getFakePlayer()).toMatchObject({ playing: false, displayedFrameIndex: 61, status: "readyToPlay" });
  });

  test("a video that was replaced since the last sync plays its new version", async () => {
    const phone = createPlayerPhone();
    const renditions = [{ quality: "standard" as const, mediaKey: "new.mp4", sizeBytes: 1_000 }];
    phone.api.setHandler("GET /media/new.mp4", () => ({ url: "http://127.0.0.1/new.mp4", expiresAt: "2099-01-01" }));
    phone.api.setHandler(MEDIA_ROUTE, () => {
      serveCatalogue(phone.api, { items: [createTestVideo({ renditions, mediaKeys: ["new.mp4"] })] });
      return createErrorResponse(404, "not_found");
    });

    await renderPlayer(phone);

    expect(getFakePlayer().loadedUris).toEqual(["http://127.0.0.1/new.mp4"]);
  });

  test("a URL that seems expired on arrival is not fetched again", async () => {
    const phone = createPlayerPhone();
    phone.api.setHandler(MEDIA_ROUTE, () => ({ url: "http://127.0.0.1/a.mp4", expiresAt: "2001-01-01T00:00:00Z" }));
    await renderPlayer(phone);
    await advanceTime(1000);
    expect(countMediaRequests(phone)).toBe(1);
  });

  test("a second failure is shown instead of retried", async () => {
    const phone = createPlayerPhone({ file: { getResponse: () => "error" } });
    await renderPlayer(phone);
    await advanceTime(1000);
    expect(screen.getByText("Couldn't play this video")).toBeOnTheScreen();
    expect(countMediaRequests(phone)).toBe(2);
  });

  test("Retry loads the video at its position", async () => {
    await renderPlayer(createPlayerPhone({ file: { getResponse: () => "error" } }), 2);
    await advanceTime(1000);
    setFakeVideoFile();

    await pressControl("Retry");
    await advanceTime(LOAD_DURATION_MS);

    expect(getFakePlayer().displayedFrameIndex).toBe(60);
    expect(screen.getByLabelText("Play")).toBeOnTheScreen();
  });

  test("a video opened offline says so, and plays on reconnect", async () => {
    const phone = createPlayerPhone();
    await renderPlayer(phone);
    screen.unmount();
    phone.setNetwork("offline");
    await renderPlayer(phone);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    act(() => phone.setNetwork("wifi"));
    await advanceTime(0);
    await advanceTime(LOAD_DURATION_MS);

    expect(getFakePlayer().playing).toBe(true);
  });

  test("a stall shows a spinner and still offers Pause", async () => {
    await renderPlayer();
    getFakePlayer().setStatus("loading");
    await advanceTime(1000);
    expect(screen.getByLabelText("Buffering")).toBeOnTheScreen();
    expect(screen.getByLabelText("Pause")).toBeOnTheScreen();
  });

  test("a stall does not cover a paused frame", async () => {
    await renderPlayer(createPlayerPhone(), 1);
    getFakePlayer().setStatus("loading");
    await advanceTime(1000);
    expect(screen.getByText("Buffering…")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Buffering")).toBeNull();
  });
});

describe("what is remembered", () => {
  test("a video resumes where it was left", async () => {
    const phone = createPlayerPhone();
    await renderPlayer(phone, 2);
    await pressControl("Next frame");
    screen.unmount();

    await renderPlayer(phone);

    expect(getFakePlayer()).toMatchObject({ playing: true, displayedFrameIndex: 61 });
  });

  test("the position is saved during playback, in case the app is killed", async () => {
    const phone = createPlayerPhone({ items: [createTestVideo({ frameCount: 900 })], file: { frameCount: 900 } });
    await renderPlayer(phone);
    await advanceTime(SAVE_DELAY_MS + 500);

    const { storage } = await phone.launchSignedIn();

    expect(await storage.readData("playbackPositions")).toEqual([
      { itemId: "video-1", positionSec: expect.closeTo(5, 0) },
    ]);
  });

  test("loop marks do not carry over to another video", async () => {
    function TwoVideos() {
      const [itemId, setItemId] = useState("video-1");
      return (
        <>
          <PlayerScreen itemId={itemId} />
          <Button label="Open the other video" onPress={() => setItemId("video-2")} />
        </>
      );
    }
    const phone = createPlayerPhone({ items: [createTestVideo(), createTestVideo({ id: "video-2" })] });
    await renderLoaded(<TwoVideos />, phone);
    await pressControl("Set loop start");
    await advanceTime(500);
    await pressControl("Set loop end");

    await pressControl("Open the other video");

    expect(screen.getByLabelText("Set loop start")).toBeOnTheScreen();
  });
});
