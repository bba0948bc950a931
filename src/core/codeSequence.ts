const SEPARATOR = "-";

/** Writes codes as teams do, such as `A-13-K`. A route's `codes` parameter has the same form. */
export function formatSequence(codes: readonly string[]): string {
  return codes.join(SEPARATOR);
}

/** Reads a route's `codes` parameter. It does not check that each code exists. */
export function parseCodesParameter(parameter: string): string[] {
  return parameter.toUpperCase().split(SEPARATOR);
}
