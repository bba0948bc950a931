export const MAX_DISPLAY_NAME_LENGTH = 60;

/** A pasted line break or tab becomes a space, because `PATCH /me` refuses control characters. */
export function normalizeDisplayName(text: string): string {
  return text.replace(/\p{Cc}+/gu, " ").trim();
}

/** Returns the field's error message, or undefined for a valid name. An empty name is valid, and clears it. */
export function validateDisplayName(text: string): string | undefined {
  const characterCount = [...normalizeDisplayName(text)].length;
  return characterCount > MAX_DISPLAY_NAME_LENGTH ? `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.` : undefined;
}
