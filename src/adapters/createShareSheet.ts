import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { ShareSheet } from "../ports/ShareSheet";

const A4_POINTS = { width: 595, height: 842 };
/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const IOS_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

export function createShareSheet(): ShareSheet {
  let pendingShare: Promise<void> | undefined;
  // Android throws when a second share starts while the sheet is open, so a double tap joins the first.
  const shareOnce = (share: () => Promise<void>): Promise<void> =>
    (pendingShare ??= share().finally(() => (pendingShare = undefined)));

  return {
    shareText: (text) => shareOnce(async () => void (await Share.share({ message: text }))),
    sharePdf: ({ html, fileName }) =>
      shareOnce(async () => {
        const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGINS });
        const file = new File(Paths.cache, fileName);
        await new File(uri).move(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
      }),
    shareCsv: ({ text, fileName }) =>
      shareOnce(async () => {
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
      }),
  };
}
