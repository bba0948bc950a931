// Uploads the chosen videos one after another, and keeps the server's list of jobs up to date.
import { getElement } from "./getElement.js";
import { refreshJobList } from "./jobList.js";
import { describeError, sendRequest } from "./sendRequest.js";
import { uploadVideo } from "./uploadVideo.js";

const POLL_INTERVAL_MS = 2000;

const uploader = getElement(document, "[data-uploader]", HTMLElement);
const fileInput = getElement(uploader, "input[type=file]", HTMLInputElement);
const transferList = getElement(uploader, "[data-transfers]", HTMLElement);
const jobList = getElement(uploader, "[data-jobs]", HTMLElement);
const replacedItemId = uploader.dataset.replacedItemId || undefined;
let queue = Promise.resolve();

function refreshJobs() {
  return refreshJobList(jobList, { replacedItemId, transferList });
}

async function pollJobs() {
  if (!document.hidden) await refreshJobs();
  setTimeout(pollJobs, POLL_INTERVAL_MS);
}

function readSettings() {
  const [discipline, section, level, access] = ["discipline", "section", "level", "access"].map(
    (name) => getElement(document, `select[name=${name}]`, HTMLSelectElement).value,
  );
  return { discipline, section, level, free: access === "free" };
}

/**
 * @param {HTMLElement} row
 * @param {string} text
 * @param {{ fraction?: number, hasFailed?: boolean }} [state]
 */
function showTransferState(row, text, { fraction = 0, hasFailed = false } = {}) {
  Object.assign(getElement(row, "small", HTMLElement), { textContent: text, className: hasFailed ? "error" : "" });
  Object.assign(getElement(row, "progress", HTMLProgressElement), { value: fraction, hidden: hasFailed });
  getElement(row, "[data-retry]", HTMLButtonElement).hidden = !hasFailed;
  row.toggleAttribute("data-pending", !hasFailed);
}

/** @param {HTMLElement} row */
async function removeTransfer(row) {
  row.remove();
  await refreshJobs();
}

/** @param {File} file */
function addTransfer(file) {
  const template = getElement(uploader, "template", HTMLTemplateElement);
  const row = getElement(document.importNode(template.content, true), "li", HTMLElement);
  const controller = new AbortController();
  /** @type {import("./uploadVideo.js").UploadOptions} */
  const options = {
    settings: readSettings(),
    replacedItemId,
    signal: controller.signal,
    onStart: (jobId) => (row.dataset.jobId = jobId),
    onProgress: (fraction) => showTransferState(row, `Uploading · ${Math.floor(fraction * 100)}%`, { fraction }),
  };

  function enqueueTransfer() {
    showTransferState(row, "Waiting to upload");
    queue = queue
      .then(() => uploadVideo(file, options))
      .then(() => removeTransfer(row))
      .catch((error) => showTransferState(row, `Not uploaded: ${describeError(error)}.`, { hasFailed: true }));
  }

  async function cancelTransfer() {
    controller.abort();
    // If the server cannot be reached, the job reappears in its list and can be cancelled there.
    const { jobId } = row.dataset;
    if (jobId) await sendRequest("POST", `/admin/uploads/${jobId}/dismiss`, {}).catch(() => undefined);
    await removeTransfer(row);
  }

  getElement(row, "strong", HTMLElement).textContent = file.name;
  getElement(row, "[data-retry]", HTMLButtonElement).addEventListener("click", enqueueTransfer);
  getElement(row, "[data-cancel]", HTMLButtonElement).addEventListener("click", cancelTransfer);
  transferList.append(row);
  enqueueTransfer();
}

fileInput.addEventListener("change", () => {
  for (const file of fileInput.files ?? []) addTransfer(file);
  fileInput.value = "";
});

// Publishing, retrying or dismissing a job would reload the page, and so drop the files that it has yet to send.
document.addEventListener("submit", async (event) => {
  const { target: form, submitter } = event;
  const isJobForm = form instanceof HTMLFormElement && form.getAttribute("action")?.startsWith("/admin/uploads/");
  if (event.defaultPrevented || !isJobForm || transferList.children.length === 0) return;
  event.preventDefault();
  const body = new URLSearchParams([...new FormData(form, submitter)].map(([name, value]) => [name, String(value)]));
  // After a failure the job stays in the list, with its button.
  await fetch(form.action, { method: "POST", body }).catch(() => undefined);
  await refreshJobs();
});

// For the same reason, a draft opens in a new tab while a file is being sent.
jobList.addEventListener("click", ({ target }) => {
  if (target instanceof HTMLAnchorElement) target.target = transferList.querySelector("[data-pending]") ? "_blank" : "";
});

addEventListener("beforeunload", (event) => {
  if (transferList.querySelector("[data-pending]")) event.preventDefault();
});

setTimeout(pollJobs, POLL_INTERVAL_MS);
