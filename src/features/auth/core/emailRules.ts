export const MAX_EMAIL_LENGTH = 254;
/** The pattern that `POST /auth/request-code` applies. */
export const EMAIL_PATTERN =
  /^(?:[A-Za-z0-9_'+\-]+\.)*[A-Za-z0-9_'+\-]*[A-Za-z0-9_+-]@(?:[A-Za-z0-9][A-Za-z0-9\-]*\.)+[A-Za-z]{2,}$/;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Returns the field's error message, or undefined when the server accepts the normalized address. */
export function validateEmail(text: string): string | undefined {
  const email = normalizeEmail(text);
  if (email === "") return "Enter your email address.";
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? undefined : "That doesn't look like an email address.";
}
