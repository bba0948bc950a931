import { EventEmitter } from "node:events";
import { Platform } from "react-native";

const TICK_MS = 1;
export const LOAD_DURATION_MS = 50;

export interface FakeVideoFile {
  frameRate: number;
  frameCount: number;
  /** Replaces the rate that the track reports; null is a track without one. */
  reportedFrameRate?: number | null;
  /** Asked on every load and seek, as each makes a range request. */
  getResponse?: (uri: string) => "data" | "error" | "silence";
}

/** Imitates expo-video's native player on `Platform.OS`, driven by Jest's fake timers. */
export class FakeVideoPlayer {
  status = "idle";
  playing = false;
  muted = false;
  duration = 0;
  timeUpdateEventInterval = 0;
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  preservesPitch = Platform.OS === "ios";
  audioMixingMode = Platform.OS === "ios" ? "doNotMix" : "auto";
  keepScreenOnWhilePlaying = false;
  videoTrack = null;

  /** What tests observe: the frame on screen and every URI loaded. */
  displayedFrameIndex = 0;
  readonly loadedUris: string[] = [];

  private readonly events = new EventEmitter();
  private readonly clock = setInterval(() => this.advanceClock(), TICK_MS);
  private positionSec = 0;
  private rate = 1;
  private isPlayRequested = false;
  private lastScrubTargetSec = 0;
  private secondsSinceTimeUpdate = 0;

  constructor(private readonly getFile: () => FakeVideoFile) {}

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    if (Platform.OS === "ios") this.play();
  }

  get currentTime() {
    return Platform.OS === "android" ? Math.fround(Math.trunc(this.positionSec * 1000) / 1000) : this.positionSec;
  }

  set currentTime(targetSec: number) {
    if (Platform.OS === "ios" && this.scrubbingModeOptions.scrubbingModeEnabled) {
      if (targetSec === this.lastScrubTargetSec) return;
      this.lastScrubTargetSec = targetSec;
    }
    if (!this.requestData()) return;
    const { frameRate } = this.getFile();
    if (Platform.OS === "android") {
      const targetMs = Math.trunc(targetSec * 1000);
      this.positionSec = targetMs / 1000;
      this.showFrame(Math.ceil((targetMs * frameRate) / 1000 - 1e-9));
      this.setStatus("loading");
    } else {
      this.positionSec = targetSec;
      this.showFrame(Math.floor(targetSec * frameRate));
    }
    this.setStatus("readyToPlay");
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  play() {
    this.isPlayRequested = true;
    this.updatePlaying();
  }

  pause() {
    // Android's picture can be ahead of the position that it reports.
    if (Platform.OS === "android" && this.playing) this.showFrame(this.displayedFrameIndex + 1);
    this.isPlayRequested = false;
    this.updatePlaying();
  }

  /** Resolves before the video has loaded. */
  async replaceAsync(uri: string) {
    this.loadedUris.push(uri);
    this.positionSec = 0;
    this.displayedFrameIndex = 0;
    this.setStatus("loading");
    setTimeout(() => {
      if (!this.requestData()) return;
      const { frameRate, frameCount, reportedFrameRate = frameRate } = this.getFile();
      this.duration = frameCount / frameRate;
      this.setStatus("readyToPlay");
      this.emit("sourceLoad", { duration: this.duration, availableVideoTracks: [{ frameRate: reportedFrameRate }] });
    }, LOAD_DURATION_MS);
  }

  release() {
    clearInterval(this.clock);
  }

  /** A test calls this with `loading` to begin a stall and `readyToPlay` to end it. */
  setStatus(status: "idle" | "loading" | "readyToPlay" | "error") {
    if (status === this.status) return;
    this.status = status;
    this.emit("statusChange", { status, error: status === "error" ? { message: "Source error" } : undefined });
    this.updatePlaying();
  }

  private emit(eventName: string, payload?: unknown) {
    queueMicrotask(() => this.events.emit(eventName, payload));
  }

  private requestData() {
    const response = this.getFile().getResponse?.(this.loadedUris.at(-1) ?? "") ?? "data";
    if (response !== "data") this.setStatus(response === "error" ? "error" : "loading");
    return response === "data";
  }

  private showFrame(frameIndex: number) {
    this.displayedFrameIndex = Math.max(0, Math.min(frameIndex, this.getFile().frameCount - 1));
  }

  private updatePlaying() {
    const isBlocked = Platform.OS === "android" && this.scrubbingModeOptions.scrubbingModeEnabled;
    const isPlaying = this.isPlayRequested && this.status === "readyToPlay" && !isBlocked;
    if (isPlaying !== this.playing) this.emit("playingChange", { isPlaying });
    this.playing = isPlaying;
  }

  private advanceClock() {
    const mediaSec = this.playing ? (TICK_MS / 1000) * this.rate : 0;
    if (this.playing) {
      this.positionSec = Math.min(this.positionSec + mediaSec, this.duration);
      this.showFrame(Math.floor(this.positionSec * this.getFile().frameRate));
    }

    // Android counts wall time, also while paused; iOS counts media time.
    this.secondsSinceTimeUpdate += Platform.OS === "android" ? TICK_MS / 1000 : mediaSec;
    if (this.timeUpdateEventInterval > 0 && this.secondsSinceTimeUpdate >= this.timeUpdateEventInterval) {
      this.secondsSinceTimeUpdate = 0;
      this.emit("timeUpdate", { currentTime: this.currentTime });
    }

    if (this.playing && this.positionSec >= this.duration) {
      // Android still wants to play, so a seek back resumes it.
      if (Platform.OS === "android") this.setStatus("idle");
      else this.pause();
      this.emit("playToEnd");
    }
  }
}
