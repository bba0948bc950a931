import type { VideoProbe } from "./probeVideo";

const STANDARD_FRAME_RATES = [24_000 / 1001, 24, 25, 30_000 / 1001, 30, 48, 50, 60_000 / 1001, 60];
const FALLBACK_FRAME_RATE = 30;
const MAX_FRAME_RATE = 60;
/** Anything above this is a container's time base, not the rate of a camera. */
const MAX_CAPTURE_FRAME_RATE = 480;

type FrameRates = Pick<VideoProbe, "nominalFrameRate" | "averageFrameRate">;

function estimateCaptureRate({ nominalFrameRate, averageFrameRate }: FrameRates): number {
  const [nominal, average] = [nominalFrameRate, averageFrameRate].map((rate) =>
    rate !== null && rate <= MAX_CAPTURE_FRAME_RATE ? rate : undefined,
  );
  if (average === undefined) return nominal ?? FALLBACK_FRAME_RATE;
  // A phone drops frames in low light, which lowers only the average. Interlaced video states twice its rate.
  const isNominalPlausible = nominal !== undefined && nominal > average * 0.9 && nominal < average * 1.9;
  return isNominalPlausible ? nominal : average;
}

/**
 * The constant output frame rate. A rate above 60 is divided by an integer, so the kept frames are evenly spaced,
 * and a rate within 2% of a standard one becomes that one.
 */
export function selectFrameRate(frameRates: FrameRates): number {
  const captureRate = estimateCaptureRate(frameRates);
  const rate = captureRate / Math.ceil(captureRate / (MAX_FRAME_RATE * 1.02));
  const nearestStandardRate = STANDARD_FRAME_RATES.reduce((nearest, candidate) =>
    Math.abs(candidate - rate) < Math.abs(nearest - rate) ? candidate : nearest,
  );
  if (Math.abs(nearestStandardRate - rate) <= rate * 0.02) return nearestStandardRate;
  return Math.max(1, Math.round(rate));
}
