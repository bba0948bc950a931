/** Opens the system's share sheet. Each function also resolves when the user closes the sheet without sharing. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  /** Prints `html` to an A4 PDF named `fileName`. */
  sharePdf: (document: { html: string; fileName: string }) => Promise<void>;
  shareCsv: (document: { text: string; fileName: string }) => Promise<void>;
}
