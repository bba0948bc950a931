// Uploads the chosen videos one after another, and keeps the server's list of jobs up to date.
import { sendRequest } from "./sendRequest.js";
import { uploadVideo } from "./uploadVideo.js";

const POLL_INTERVAL_MS = 2000;

const uploader = document.querySelector("[data-uploader]");
const fileInput = uploader.querySelector("input[type=file]");
const transferList = uploader.querySelector("[data-transfers]");
const jobList = uploader.querySelector("[data-jobs]");
const replacedItemId = uploader.dataset.replacedItemId || undefined;
let queue = Promise.resolve();
let jobListHtml;

function readSettings() {
  const getValue = (name) => document.querySelector(`select[name=${name}]`).value;
  const [discipline, section, level, access] = ["discipline", "section", "level", "access"].map(getValue);
  return { discipline, section, level, free: access === "free" };
}

async function refreshJobList() {
  const url = `/admin/uploads/jobs?${new URLSearchParams({ itemId: replacedItemId ?? "" })}`;
  // A failed poll leaves the list as it is until the next one.
  const html = await fetch(url, { headers: { "X-Requested-With": "XMLHttpRequest" } })
    .then((response) => (response.ok ? response.text() : jobListHtml))
    .catch(() => jobListHtml);
  if (html !== jobListHtml) jobList.innerHTML = jobListHtml = html;
  // A file that this page is sending already has a row, with finer progress.
  for (const { dataset } of transferList.children) jobList.querySelector(`[data-job-id="${dataset.jobId}"]`)?.remove();
}

async function pollJobList() {
  if (!document.hidden) await refreshJobList();
  setTimeout(pollJobList, POLL_INTERVAL_MS);
}

function showTransferState(row, text, { fraction = 0, hasFailed = false } = {}) {
  Object.assign(row.querySelector("small"), { textContent: text, className: hasFailed ? "error" : "" });
  Object.assign(row.querySelector("progress"), { value: fraction, hidden: hasFailed });
  row.querySelector("[data-retry]").hidden = !hasFailed;
  row.toggleAttribute("data-pending", !hasFailed);
}

async function removeTransfer(row) {
  row.remove();
  jobListHtml = undefined;
  await refreshJobList();
}

function enqueueTransfer(row, file, options) {
  showTransferState(row, "Waiting to upload");
  const onStart = (jobId) => (row.dataset.jobId = jobId);
  const onProgress = (fraction) => showTransferState(row, `Uploading · ${Math.floor(fraction * 100)}%`, { fraction });
  queue = queue
    .then(() => uploadVideo(file, { ...options, onStart, onProgress }))
    .then(() => removeTransfer(row))
    .catch((error) => showTransferState(row, `Not uploaded: ${error.message}.`, { hasFailed: true }));
}

function addTransfer(file) {
  const row = uploader.querySelector("template").content.firstElementChild.cloneNode(true);
  const controller = new AbortController();
  const options = { settings: readSettings(), replacedItemId, signal: controller.signal };
  row.querySelector("strong").textContent = file.name;
  row.querySelector("[data-retry]").addEventListener("click", () => enqueueTransfer(row, file, options));
  row.querySelector("[data-cancel]").addEventListener("click", async () => {
    controller.abort();
    // If the server cannot be reached, the job reappears in its list and can be cancelled there.
    const { jobId } = row.dataset;
    if (jobId) await sendRequest("POST", `/admin/uploads/${jobId}/dismiss`, {}).catch(() => undefined);
    await removeTransfer(row);
  });
  transferList.append(row);
  enqueueTransfer(row, file, options);
}

fileInput.addEventListener("change", () => {
  for (const file of fileInput.files) addTransfer(file);
  fileInput.value = "";
});

// Publishing, retrying or dismissing a job would reload the page, and so drop the files that it has yet to send.
document.addEventListener("submit", async (event) => {
  const { target: form, submitter } = event;
  const isJobForm = form.getAttribute("action")?.startsWith("/admin/uploads/");
  if (event.defaultPrevented || !isJobForm || transferList.children.length === 0) return;
  event.preventDefault();
  const body = new URLSearchParams(new FormData(form, submitter));
  // After a failure the job stays in the list, with its button.
  await fetch(form.action, { method: "POST", body }).catch(() => undefined);
  await refreshJobList();
});

addEventListener("beforeunload", (event) => {
  if (transferList.querySelector("[data-pending]")) event.preventDefault();
});

pollJobList();
