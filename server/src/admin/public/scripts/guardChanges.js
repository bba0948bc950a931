/**
 * Asks before leaving a form that holds unsaved text. `data-guard-changes` is "true" once it does.
 * @param {HTMLFormElement} form
 */
export function guardChanges(form) {
  let isSubmitting = false;
  form.addEventListener("input", () => (form.dataset.guardChanges = "true"));
  // On the window, so that it runs after a confirmation has prevented the submission.
  addEventListener("submit", (event) => (isSubmitting = event.target === form && !event.defaultPrevented));
  addEventListener("beforeunload", (event) => {
    if (form.dataset.guardChanges === "true" && !isSubmitting) event.preventDefault();
    isSubmitting = false;
  });
}
