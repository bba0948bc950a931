const UNITS = ["KB", "MB", "GB", "TB"] as const;

/** Uses decimal units, as the phone's storage settings do: "340 KB", "1.2 MB", "184 MB". */
export function formatBytes(sizeBytes: number): string {
  let value = Math.ceil(sizeBytes / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
