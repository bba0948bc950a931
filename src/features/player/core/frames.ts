const DEFAULT_FRAME_RATE = 30;

/** Android reports positions truncated to milliseconds and in single precision, so just before the frame shown. */
const POSITION_TOLERANCE_SEC = 0.0015;

/** Which frame a decoder shows for a seek target: the one whose interval contains it, or the first at or after it. */
export type SeekRule = "containing" | "at_or_after";

export function getValidFrameRate(frameRate: number | null | undefined): number {
  return frameRate && Number.isFinite(frameRate) && frameRate > 0 ? frameRate : DEFAULT_FRAME_RATE;
}

/** Returns 0 while `durationSec` is unknown. */
export function getFrameCount(durationSec: number, frameRate: number): number {
  return Number.isFinite(durationSec) && durationSec > 0 ? Math.max(1, Math.round(durationSec * frameRate)) : 0;
}

export function getFrameIndex(positionSec: number, frameRate: number): number {
  return Math.floor((positionSec + POSITION_TOLERANCE_SEC) * frameRate);
}

/** A `frameCount` of 0 is an unknown length, which sets no upper limit. */
export function clampFrameIndex(frameIndex: number, frameCount: number): number {
  return Math.max(0, frameCount > 0 ? Math.min(frameIndex, frameCount - 1) : frameIndex);
}

/** Returns the position to assign so that a decoder with `seekRule` shows exactly frame `frameIndex`. */
export function getSeekTargetSec(frameIndex: number, frameRate: number, seekRule: SeekRule): number {
  return (seekRule === "containing" ? frameIndex + 0.5 : frameIndex) / frameRate;
}
