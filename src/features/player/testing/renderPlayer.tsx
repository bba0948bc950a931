import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import type { ContentItem, Entitlement } from "../../../api/types";
import { createTestVideo } from "../../../testing/createTestItem";
import { createTestPhone, type TestPhone } from "../../../testing/createTestPhone";
import { setFakeVideoFile } from "../../../testing/fakeExpoVideo";
import { LOAD_DURATION_MS, type FakeVideoFile } from "../../../testing/FakeVideoPlayer";
import { renderScreen } from "../../../testing/renderScreen";
import { FREE_ENTITLEMENT, serveCatalogue, serveEntitlement } from "../../../testing/serveCatalogue";
import { PlayerScreen } from "../components/PlayerScreen";

export const URL_LIFETIME_MS = 6 * 3_600_000;

interface PlayerPhoneOptions {
  items?: ContentItem[];
  entitlement?: Entitlement;
  file?: Partial<FakeVideoFile>;
}

/** A phone whose server has `items` and signs each media request with the next number, as `?signature=1`. */
export function createPlayerPhone(options: PlayerPhoneOptions = {}): TestPhone {
  const { items = [createTestVideo()], entitlement = FREE_ENTITLEMENT, file } = options;
  const phone = createTestPhone({ lockOrientation: jest.fn(async () => undefined) });
  setFakeVideoFile(file);
  serveCatalogue(phone.api, { items });
  serveEntitlement(phone.api, entitlement);
  for (const mediaKey of items.flatMap((item) => item.mediaKeys)) {
    phone.api.setHandler(`GET /media/${mediaKey}`, () => ({
      url: `http://127.0.0.1/files/${mediaKey}?signature=${countMediaRequests(phone)}`,
      expiresAt: new Date(phone.adapters.getCurrentTime().getTime() + URL_LIFETIME_MS).toISOString(),
    }));
  }
  return phone;
}

export function countMediaRequests(phone: TestPhone): number {
  return phone.api.requests.filter(({ path }) => path.startsWith("/media/")).length;
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on `phone`, renders `element` and waits until a source has had time to load. */
export async function renderLoaded(element: ReactElement, phone = createPlayerPhone()): Promise<void> {
  await renderScreen(element, await phone.launchSignedIn());
  await advanceTime(0);
  await advanceTime(LOAD_DURATION_MS);
}

export function renderPlayer(phone = createPlayerPhone(), startSec?: number): Promise<void> {
  return renderLoaded(<PlayerScreen itemId="video-1" startSec={startSec} />, phone);
}

export async function pressControl(label: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}
