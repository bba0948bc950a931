import type { ShareSheet } from "../../src/ports/ShareSheet";

async function saveFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
}

/** Saves what a phone would share. A page cannot make a PDF, so it saves the HTML that the phone would print. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    shareText: (text) => saveFile("shared.txt", text),
    sharePdf: ({ html, fileName }) => saveFile(`${fileName}.html`, html),
    shareCsv: ({ text, fileName }) => saveFile(fileName, text),
  };
}
