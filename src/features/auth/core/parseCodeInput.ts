export const CODE_LENGTH = 6;

function extractDigits(text: string): string {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  return text.normalize("NFKC").replace(/\D/g, "");
}

/** Returns the code in the field's new `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedDigits = text.startsWith(previousCode) ? extractDigits(text.slice(previousCode.length)) : "";
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : extractDigits(text)).slice(0, CODE_LENGTH);
}
