import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { createDeferred } from "../testing/createDeferred";
import { createShareSheet } from "./createShareSheet";

/** Content by URI. */
const mockFiles = new Map<string, string>();

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    create({ overwrite = false } = {}) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
      mockFiles.set(this.uri, "");
    }
    write(text: string) {
      mockFiles.set(this.uri, text);
    }
    async move(destination: this, options?: { overwrite?: boolean }) {
      await Promise.resolve();
      destination.create(options);
      destination.write(mockFiles.get(this.uri) ?? "");
      mockFiles.delete(this.uri);
    }
  },
}));

const PDF = { html: "<p>Draw</p>", fileName: "League.pdf" };

/** Returns the content of each file at the moment that the sheet opened for it. */
function recordSharedContents() {
  const contents: (string | undefined)[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => void contents.push(mockFiles.get(uri)));
  return contents;
}

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(shareAsync).mockResolvedValue();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = "" } = {}) => {
    const uri = "file:///cache/Print/0f8fad5b.pdf";
    mockFiles.set(uri, html);
    return { uri, numberOfPages: 1 };
  });
});

test("prints on A4, with the margins that iOS takes from no stylesheet", async () => {
  await createShareSheet().sharePdf(PDF);
  const margins = { top: 28, right: 28, bottom: 28, left: 28 };
  expect(printToFileAsync).toHaveBeenCalledWith({ html: PDF.html, width: 595, height: 842, margins });
});

test("shares the PDF under its readable name and type", async () => {
  await createShareSheet().sharePdf(PDF);
  const type = { mimeType: "application/pdf", UTI: "com.adobe.pdf" };
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/League.pdf", type);
});

test("a second export replaces the first file before the sheet opens", async () => {
  const contents = recordSharedContents();
  const shareSheet = createShareSheet();
  await shareSheet.sharePdf(PDF);
  await shareSheet.sharePdf({ ...PDF, html: "<p>Edited</p>" });
  expect(contents).toEqual([PDF.html, "<p>Edited</p>"]);
});

test("a double tap opens one sheet, because Android throws on a second", async () => {
  const sheet = createDeferred<void>();
  jest.mocked(shareAsync).mockReturnValue(sheet.promise);
  const shareSheet = createShareSheet();
  const shares = [shareSheet.sharePdf(PDF), shareSheet.sharePdf(PDF)];
  sheet.resolve();
  await Promise.all(shares);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("a failed print rejects and can be retried", async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error("No space left on device"));
  const shareSheet = createShareSheet();
  await expect(shareSheet.sharePdf(PDF)).rejects.toThrow("No space");
  await shareSheet.sharePdf(PDF);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("a CSV replaces an earlier file of its name", async () => {
  const contents = recordSharedContents();
  mockFiles.set("file:///cache/Times.csv", "old");
  await createShareSheet().shareCsv({ text: "a,b", fileName: "Times.csv" });
  expect(contents).toEqual(["a,b"]);
});

test("text resolves when the user closes the sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await createShareSheet().shareText("R1: A-13");
  expect(share).toHaveBeenCalledWith({ message: "R1: A-13" });
});
