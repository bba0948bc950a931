// Behaviour that every console page shares. Forms work without it.

const SCROLL_STORAGE_KEY = "scrollPosition";

function storeTimeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  document.cookie = `onlevel_time_zone=${encodeURIComponent(timeZone)}; path=/admin; max-age=31536000; samesite=lax`;
}

/** A notice describes one change, so a reload must not repeat it. */
function removeNoticeParameter() {
  const url = new URL(location.href);
  if (!url.searchParams.has("notice")) return;
  url.searchParams.delete("notice");
  history.replaceState(null, "", url);
}

/** A grid button reloads the page, which should come back where it was, or at the column that the button added. */
function saveScrollPosition(submitter) {
  const chart = document.querySelector(".scroller:has(.chart)");
  const chartLeft = submitter.value.startsWith("add:nextExits") ? chart.scrollWidth : chart?.scrollLeft;
  sessionStorage.setItem(SCROLL_STORAGE_KEY, JSON.stringify({ pageTop: scrollY, chartLeft }));
}

function restoreScrollPosition() {
  const position = JSON.parse(sessionStorage.getItem(SCROLL_STORAGE_KEY));
  if (!position) return;
  sessionStorage.removeItem(SCROLL_STORAGE_KEY);
  scrollTo({ top: position.pageTop });
  document.querySelector(".scroller:has(.chart)")?.scrollTo({ left: position.chartLeft });
}

function confirmSubmission(form, submitter) {
  const dialog = document.querySelector("#confirmation");
  const { question, consequence } = form.dataset;
  dialog.querySelector("h2").textContent = question;
  dialog.querySelector("p").textContent = consequence;
  dialog.querySelector("[value=confirm]").textContent = submitter.ariaLabel ?? submitter.textContent;
  dialog.returnValue = "";
  dialog.onclose = () => {
    if (dialog.returnValue !== "confirm") return;
    // The job list may have been refreshed, and the form removed from the page, while the dialog was open.
    if (!form.isConnected) document.body.append(Object.assign(form, { hidden: true }));
    delete form.dataset.question;
    form.requestSubmit(submitter);
    form.dataset.question = question;
  };
  dialog.showModal();
}

/** Asks before leaving a form that holds unsaved text. `data-guard-changes` is "true" once it does. */
function guardChanges(form) {
  let isSubmitting = false;
  form.addEventListener("input", () => (form.dataset.guardChanges = "true"));
  form.addEventListener("submit", () => (isSubmitting = true));
  addEventListener("beforeunload", (event) => {
    if (form.dataset.guardChanges === "true" && !isSubmitting) event.preventDefault();
    isSubmitting = false;
  });
}

document.addEventListener("submit", (event) => {
  const { target: form, submitter } = event;
  if (submitter?.hasAttribute("data-keep-scroll")) saveScrollPosition(submitter);
  if (!form.dataset.question) return;
  event.preventDefault();
  confirmSubmission(form, submitter);
});

for (const select of document.querySelectorAll("[data-submit-on-select] select")) {
  select.addEventListener("change", () => select.form.requestSubmit());
}
for (const form of document.querySelectorAll("[data-guard-changes]")) guardChanges(form);

storeTimeZone();
removeNoticeParameter();
restoreScrollPosition();
document.querySelector("[aria-invalid]")?.focus();
