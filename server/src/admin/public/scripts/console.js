// Behaviour that every console page shares. Forms work without it.
import { confirmSubmission } from "./confirmSubmission.js";
import { guardChanges } from "./guardChanges.js";
import { restoreScrollPosition, saveScrollPosition } from "./scrollPosition.js";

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

document.addEventListener("submit", saveScrollPosition);
document.addEventListener("submit", confirmSubmission);

for (const form of document.forms) {
  if (form.hasAttribute("data-guard-changes")) guardChanges(form);
  if (!form.hasAttribute("data-submit-on-select")) continue;
  for (const select of form.querySelectorAll("select")) select.addEventListener("change", () => form.requestSubmit());
}

storeTimeZone();
removeNoticeParameter();
restoreScrollPosition();
const invalidField = document.querySelector("[aria-invalid]");
if (invalidField instanceof HTMLElement) invalidField.focus();
