/** Plain text only, so that users' text can never become markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export type SendEmail = (email: Email) => Promise<void>;
