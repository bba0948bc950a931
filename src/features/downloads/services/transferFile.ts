import type { UserScope } from "../../../composition/createUserScope";
import type { DownloadOptions } from "../../../ports/FileStore";
import { deleteFiles, getDownloadPath, type FileContext } from "./downloadFiles";

export const STALL_TIMEOUT_MS = 30_000;
const STALL_CHECK_INTERVAL_MS = 5_000;

interface FileTransfer extends DownloadOptions {
  url: string;
  fileName: string;
  expectedBytes?: number;
}

/** Leaves either the whole file at `fileName` or nothing. Rejects on a failure, a stall, a wrong size or an abort. */
export async function transferFile(
  context: FileContext & Pick<UserScope, "createUuid">,
  { url, fileName, expectedBytes, signal, onProgress }: FileTransfer,
): Promise<void> {
  const { fileStore, userId } = context;
  // Each attempt has its own file, because a cancelled native transfer can go on writing for a moment.
  const partialName = `${context.createUuid()}.part`;
  const partialPath = getDownloadPath(userId, partialName);
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  signal.addEventListener("abort", abortTransfer);
  if (signal.aborted) abortTransfer();

  // Counting checks instead of reading the clock keeps the time that the app was suspended out of the stall.
  let idleMs = 0;
  const stallInterval = setInterval(() => {
    idleMs += STALL_CHECK_INTERVAL_MS;
    if (idleMs >= STALL_TIMEOUT_MS) abortTransfer();
  }, STALL_CHECK_INTERVAL_MS);

  function handleProgress(writtenBytes: number): void {
    idleMs = 0;
    if (writtenBytes > (expectedBytes ?? Infinity)) abortTransfer();
    if (!controller.signal.aborted) onProgress(writtenBytes);
  }

  try {
    await fileStore.downloadFile(url, partialPath, { signal: controller.signal, onProgress: handleProgress });
    const sizeBytes = await fileStore.getSizeBytes(partialPath);
    if (expectedBytes !== undefined && sizeBytes !== expectedBytes) {
      throw new Error(`${fileName} must have ${expectedBytes} bytes; received ${sizeBytes}`);
    }
    if (signal.aborted) throw new Error(`The transfer of ${fileName} was aborted`);
    await fileStore.moveFile(partialPath, getDownloadPath(userId, fileName));
  } finally {
    clearInterval(stallInterval);
    signal.removeEventListener("abort", abortTransfer);
    await deleteFiles(context, [partialName]);
  }
}
