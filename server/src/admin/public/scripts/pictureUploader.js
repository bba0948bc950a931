// Uploads the chosen pictures, puts their media keys into the item form and shows the form again.
import { getElement } from "./getElement.js";
import { describeError, sendRequest } from "./sendRequest.js";

const form = getElement(document, "form[data-guard-changes]", HTMLFormElement);

/**
 * @param {string} fieldName
 * @param {string} mediaKey
 */
function insertMediaKey(fieldName, mediaKey) {
  const field = form.elements.namedItem(fieldName);
  if (field instanceof HTMLTextAreaElement) {
    field.setRangeText(`\n\n![Caption](media:${mediaKey})\n\n`, field.selectionEnd, field.selectionEnd, "end");
  } else if (field instanceof HTMLInputElement) {
    field.value = mediaKey;
  } else {
    form.append(Object.assign(document.createElement("input"), { type: "hidden", name: fieldName, value: mediaKey }));
  }
  form.dataset.guardChanges = "true";
}

/**
 * Returns a sentence for each file that failed.
 * @param {File[]} files
 * @param {DOMStringMap} dataset The `data-` attributes of the file input.
 * @param {HTMLOutputElement} status
 * @returns {Promise<string[]>}
 */
async function uploadPictures(files, dataset, status) {
  const failures = [];
  for (const [fileIndex, file] of files.entries()) {
    status.textContent = `Uploading ${fileIndex + 1} of ${files.length}…`;
    try {
      /** @type {{ mediaKey: string }} */
      const { mediaKey } = await sendRequest("POST", "/admin/pictures", file);
      const { pictureTarget = "", nextIndex = "" } = dataset;
      insertMediaKey(pictureTarget.replace("{index}", nextIndex), mediaKey);
      dataset.nextIndex = String(Number(nextIndex) + 1);
    } catch (error) {
      failures.push(`${file.name} was not added: ${describeError(error)}.`);
    }
  }
  return failures;
}

/** @param {HTMLInputElement} input */
async function addChosenPictures(input) {
  const files = [...(input.files ?? [])];
  if (files.length === 0) return;
  const status = getElement(form, `output[for="${input.id}"]`, HTMLOutputElement);
  status.className = "hint";
  input.value = "";

  // Submitting the form now would leave the page, and drop the pictures that have yet to be sent.
  const controls = [...form.querySelectorAll("button"), ...pictureInputs].filter(({ disabled }) => !disabled);
  for (const control of controls) control.disabled = true;
  const failures = await uploadPictures(files, input.dataset, status);
  for (const control of controls) control.disabled = false;

  if (failures.length === 0) return form.requestSubmit(getElement(form, "button[value=refresh]", HTMLButtonElement));
  if (failures.length < files.length) failures.push("The others were added; press Preview to see them.");
  status.className = "error";
  status.textContent = failures.join(" ");
}

const pictureInputs = [...form.querySelectorAll("input")].filter(({ type }) => type === "file");
for (const input of pictureInputs) input.addEventListener("change", () => addChosenPictures(input));
