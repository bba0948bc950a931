export interface TextRule {
  minLength: number;
  maxLength: number;
  tooShortMessage: string;
}

export const SUBJECT_RULE: TextRule = { minLength: 3, maxLength: 100, tooShortMessage: "Use at least 3 characters." };
export const BODY_RULE: TextRule = { minLength: 10, maxLength: 2000, tooShortMessage: "Use at least 10 characters." };
export const FOLLOW_UP_RULE: TextRule = {
  minLength: 1,
  maxLength: 2000,
  tooShortMessage: "Write your follow-up first.",
};

export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, "\n").trim();
}

/** Counts as the server does: code points, after `normalizeText`. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

/** Returns the field's error message, or undefined when `text` satisfies `rule`. */
export function validateText(text: string, rule: TextRule): string | undefined {
  const characterCount = countCharacters(text);
  if (characterCount < rule.minLength) return rule.tooShortMessage;
  return characterCount > rule.maxLength ? `Keep it to ${rule.maxLength.toLocaleString("en")} characters.` : undefined;
}
