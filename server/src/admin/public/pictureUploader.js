// Uploads the chosen pictures, puts their media keys into the item form and shows the form again.
import { sendRequest } from "./sendRequest.js";

function insertMediaKey(form, fieldName, mediaKey) {
  const field = form.elements[fieldName];
  if (field instanceof HTMLTextAreaElement) {
    field.setRangeText(`\n\n![Caption](media:${mediaKey})\n\n`, field.selectionEnd, field.selectionEnd, "end");
  } else if (field) {
    field.value = mediaKey;
  } else {
    form.append(Object.assign(document.createElement("input"), { type: "hidden", name: fieldName, value: mediaKey }));
  }
  form.dataset.guardChanges = "true";
}

async function uploadPictures(input) {
  const { form, dataset } = input;
  const status = input.closest("label").nextElementSibling;
  const files = [...input.files];
  const failures = [];
  input.value = "";
  input.disabled = true;
  status.className = "hint";

  for (const [fileIndex, file] of files.entries()) {
    status.textContent = `Uploading ${fileIndex + 1} of ${files.length}…`;
    try {
      const { mediaKey } = await sendRequest("POST", "/admin/pictures", file);
      insertMediaKey(form, dataset.pictureTarget.replace("{index}", dataset.nextIndex), mediaKey);
      dataset.nextIndex = String(Number(dataset.nextIndex) + 1);
    } catch (error) {
      failures.push(`${file.name} was not added: ${error.message}.`);
    }
  }

  input.disabled = false;
  if (failures.length === 0) return form.requestSubmit(form.querySelector("button[value=refresh]"));
  if (failures.length < files.length) failures.push("The others were added; press Preview to see them.");
  status.className = "error";
  status.textContent = failures.join(" ");
}

for (const input of document.querySelectorAll("[data-picture-target]")) {
  input.addEventListener("change", () => input.files.length > 0 && uploadPictures(input));
}
