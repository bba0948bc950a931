import { createTransport } from "nodemailer";
import type { SendEmail } from "../ports/SendEmail";
import { isLoopbackUrl } from "./isLoopbackUrl";

/** Below the app's 10 s request timeout, so that a silent mail server shows as `email_unavailable`. */
const DEFAULT_TIMEOUT_MS = 8_000;

interface SmtpSettings {
  smtpUrl: string;
  mailFrom: string;
  timeoutMs?: number;
}

/** A remote server must offer TLS. A relay on loopback needs none, and rarely has a valid certificate. */
export function getTlsOptions(smtpUrl: string): { requireTLS: boolean; ignoreTLS: boolean } {
  const isLoopback = isLoopbackUrl(new URL(smtpUrl));
  return { requireTLS: !isLoopback, ignoreTLS: isLoopback };
}

export function createSmtpEmailSender({ smtpUrl, mailFrom, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpSettings): SendEmail {
  const transport = createTransport({
    url: smtpUrl,
    ...getTlsOptions(smtpUrl),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return async ({ to, subject, text }) => {
    await transport.sendMail({ from: mailFrom, to: { name: "", address: to }, subject, text }).catch((error: Error) => {
      // The error is logged. Nodemailer's own repeats the recipient in its fields and in the server's reply.
      throw new Error(`SMTP delivery failed: ${error.message.replace(/\S+@\S+/g, "<address>")}`);
    });
  };
}
