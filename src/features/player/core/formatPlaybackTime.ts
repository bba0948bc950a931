/** Formats a position as minutes, seconds and hundredths, such as `0:03.47`. */
export function formatPlaybackTime(positionSec: number): string {
  const totalHundredths = Math.round(positionSec * 100);
  const minutes = Math.floor(totalHundredths / 6000);
  const seconds = (totalHundredths % 6000) / 100;
  return `${minutes}:${seconds.toFixed(2).padStart(5, "0")}`;
}
