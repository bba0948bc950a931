/**
 * Reloads the server's list of jobs into `jobList`. A failed request leaves the list as it is.
 * @param {HTMLElement} jobList
 * @param {{ replacedItemId?: string, transferList: HTMLElement }} options
 */
export async function refreshJobList(jobList, { replacedItemId = "", transferList }) {
  const url = `/admin/uploads/jobs?${new URLSearchParams({ itemId: replacedItemId })}`;
  const html = await fetch(url, { headers: { "X-Requested-With": "XMLHttpRequest" } })
    .then((response) => (response.ok ? response.text() : undefined))
    .catch(() => undefined);
  if (html === undefined) return;

  const newList = document.createElement("div");
  newList.innerHTML = html;
  for (const newRow of newList.querySelectorAll("[data-job-id]")) {
    const selector = `[data-job-id="${newRow.getAttribute("data-job-id")}"]`;
    const oldRow = jobList.querySelector(selector);
    // A file that this page is sending already has a row, with finer progress.
    if (transferList.querySelector(selector)) newRow.remove();
    // One video's progress must not replace the other rows, which would take away their focus or a click.
    else if (oldRow && !oldRow.isEqualNode(newRow)) oldRow.replaceWith(newRow.cloneNode(true));
  }
  if (jobList.innerHTML !== newList.innerHTML) jobList.replaceChildren(...newList.childNodes);
}
