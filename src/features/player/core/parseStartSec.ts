/** Reads the route's `startSec` parameter. Anything but a non-negative number counts as absent. */
export function parseStartSec(parameter: string | undefined): number | undefined {
  const startSec = parameter ? Number(parameter) : NaN;
  return Number.isFinite(startSec) && startSec >= 0 ? startSec : undefined;
}
