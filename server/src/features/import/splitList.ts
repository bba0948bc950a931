/** Returns the distinct entries of a typed list, trimmed and without empty ones. */
export function splitList(text: string, separator: RegExp): string[] {
  return [...new Set(text.split(separator).map((entry) => entry.trim()))].filter((entry) => entry !== "");
}
