import { RequestError, sendRequest } from "./sendRequest.js";

/** Small enough that no request comes near a timeout or a proxy's body limit, even on a slow link. */
const CHUNK_SIZE_BYTES = 8 * 1024 * 1024;
const RETRY_DELAYS_MS = [1000, 2000, 5000, 10_000, 20_000, 30_000];

/**
 * @typedef {object} UploadOptions
 * @property {object} settings The discipline, section, level and access of the draft.
 * @property {string | undefined} replacedItemId
 * @property {AbortSignal} signal
 * @property {(jobId: string) => void} onStart
 * @property {(fraction: number) => void} onProgress
 */

/** @param {() => Promise<{ id: string, receivedBytes: number }>} send */
async function sendWithRetries(send) {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof RequestError && error.isTemporary)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return send();
}

/**
 * Sends `file` in chunks, from wherever the server has got to, and resolves once it is queued for processing.
 * @param {File} file
 * @param {UploadOptions} options
 */
export async function uploadVideo(file, { settings, replacedItemId, signal, onStart, onProgress }) {
  const description = { fileName: file.name, fileModifiedAtMs: file.lastModified, sizeBytes: file.size };
  const body = { ...description, settings, replacedItemId };
  let job = await sendWithRetries(() => sendRequest("POST", "/admin/uploads", body, { signal }));
  onStart(job.id);

  while (job.receivedBytes < file.size) {
    const offset = job.receivedBytes;
    const url = `/admin/uploads/${job.id}?offset=${offset}`;
    const chunk = file.slice(offset, offset + CHUNK_SIZE_BYTES);
    job = await sendWithRetries(() =>
      sendRequest("PUT", url, chunk, {
        signal,
        onProgress: (sentBytes) => onProgress((offset + sentBytes) / file.size),
      }),
    );
  }
}
