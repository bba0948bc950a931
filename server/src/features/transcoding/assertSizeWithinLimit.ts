import { ApplicationError } from "../../errors";

export const MEBIBYTE = 1024 * 1024;

function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes / MEBIBYTE) * 10) / 10} MB`;
}

export function assertSizeWithinLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes <= maxSizeBytes) return;
  throw new ApplicationError(
    "payload_too_large",
    `the file is ${formatMegabytes(sizeBytes)}; the limit is ${formatMegabytes(maxSizeBytes)}`,
  );
}
