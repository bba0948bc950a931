// Use as `jest.mock("expo-video", () => jest.requireActual("<path>/testing/fakeExpoVideo"))`; the real module throws on import.
import { useEffect, useState } from "react";
import { FakeVideoPlayer, type FakeVideoFile } from "./FakeVideoPlayer";

const DEFAULT_FILE: FakeVideoFile = { frameRate: 30, frameCount: 180 };

let file = DEFAULT_FILE;
let latestPlayer: FakeVideoPlayer | undefined;

/** Sets the file behind every URI. With no overrides it matches `createTestVideo()`. */
export function setFakeVideoFile(overrides: Partial<FakeVideoFile> = {}): void {
  file = { ...DEFAULT_FILE, ...overrides };
}

export function getFakePlayer(): FakeVideoPlayer {
  if (!latestPlayer) throw new Error("No component has called useVideoPlayer");
  return latestPlayer;
}

function createPlayer(setUp?: (player: FakeVideoPlayer) => void) {
  const player = new FakeVideoPlayer(() => file);
  const { proxy, revoke } = Proxy.revocable(player, {
    get: (target, key) => {
      const value = Reflect.get(target, key);
      return typeof value === "function" ? value.bind(target) : value;
    },
    set: (target, key, value) => Reflect.set(target, key, value),
  });
  latestPlayer = player;
  setUp?.(proxy);
  return { proxy, release: () => (player.release(), revoke()) };
}

/** Releases the player before the caller's own cleanups run, after which any use of it throws. */
export function useVideoPlayer(_source: null, setUp?: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  const [{ proxy, release }] = useState(() => createPlayer(setUp));
  useEffect(() => release, [release]);
  return proxy;
}

export const VideoView = jest.fn(() => null);
