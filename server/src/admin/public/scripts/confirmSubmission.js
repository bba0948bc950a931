import { getElement } from "./getElement.js";

let isConfirmed = false;

/**
 * Prevents a submission whose button has `data-question` and `data-consequence`, and repeats it once it is confirmed.
 * @param {SubmitEvent} event
 */
export function confirmSubmission(event) {
  const { target: form, submitter } = event;
  if (isConfirmed || !submitter?.dataset.question || !(form instanceof HTMLFormElement)) return;
  event.preventDefault();

  const dialog = getElement(document, "#confirmation", HTMLDialogElement);
  getElement(dialog, "h2", HTMLElement).textContent = submitter.dataset.question;
  getElement(dialog, "p", HTMLElement).textContent = submitter.dataset.consequence ?? "";
  const confirmButton = getElement(dialog, "[value=confirm]", HTMLButtonElement);
  confirmButton.textContent = submitter.ariaLabel ?? submitter.textContent;
  confirmButton.className = `button ${submitter.classList.contains("danger") ? "danger" : "primary"}`;

  dialog.returnValue = "";
  dialog.onclose = () => {
    if (dialog.returnValue !== "confirm") return;
    // The job list may have been refreshed, and the form removed from the page, while the dialog was open.
    if (!form.isConnected) document.body.append(Object.assign(form, { hidden: true }));
    isConfirmed = true;
    form.requestSubmit(submitter);
    isConfirmed = false;
  };
  dialog.showModal();
}
