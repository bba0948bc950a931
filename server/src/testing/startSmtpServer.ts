import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { onTestFinished } from "vitest";

/** A real SMTP server on a free loopback port, closed when the current test finishes. */
export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<{ url: string; inbox: ParsedMail[] }> {
  const inbox: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    closeTimeout: 1,
    onData: async (stream, _session, accept) => {
      inbox.push(await simpleParser(stream));
      accept();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, inbox };
}
