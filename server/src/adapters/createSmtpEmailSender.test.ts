import { inspect } from "node:util";
import { expect, it } from "vitest";
import { startSmtpServer } from "../testing/startSmtpServer";
import { createSmtpEmailSender, getTlsOptions } from "./createSmtpEmailSender";

const mailFrom = "OnLevel <sign-in@example.com>";
const email = { to: "sam@example.com", subject: "Zoë's exit", text: "<b>stays text</b>" };

it("delivers plain text over SMTP", async () => {
  const { url, inbox } = await startSmtpServer();

  await createSmtpEmailSender({ smtpUrl: url, mailFrom })(email);

  expect(inbox).toMatchObject([
    {
      from: { value: [{ name: "OnLevel", address: "sign-in@example.com" }] },
      to: { text: email.to },
      subject: email.subject,
      text: expect.stringContaining(email.text),
      html: false,
    },
  ]);
});

it("delivers to a loopback relay that offers STARTTLS with a self-signed certificate", async () => {
  const { url, inbox } = await startSmtpServer({ disabledCommands: [] });
  await createSmtpEmailSender({ smtpUrl: url, mailFrom })(email);
  expect(inbox).toHaveLength(1);
});

it("adds no header for a line break in the subject", async () => {
  const { url, inbox } = await startSmtpServer();
  await createSmtpEmailSender({ smtpUrl: url, mailFrom })({ ...email, subject: "Hello\r\nX-Injected: yes" });
  expect(inbox[0]?.headers.has("x-injected")).toBe(false);
});

it("logs in with the percent-encoded credentials of the URL", async () => {
  const logins: string[] = [];
  const { url } = await startSmtpServer({
    authOptional: false,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, accept) => {
      logins.push(`${username} ${password}`);
      accept(null, { user: username });
    },
  });

  await createSmtpEmailSender({ smtpUrl: url.replace("//", "//mailer:p%40ss%2F1@"), mailFrom })(email);

  expect(logins).toEqual(["mailer p@ss/1"]);
});

it("fails when the server never sends its greeting", async () => {
  const { url } = await startSmtpServer({ onConnect: () => undefined });
  const sendEmail = createSmtpEmailSender({ smtpUrl: url, mailFrom, timeoutMs: 50 });
  await expect(sendEmail(email)).rejects.toThrow(/Greeting never received|timeout/i);
});

it("leaves the address out of the error for a rejected recipient", async () => {
  const { url } = await startSmtpServer({
    onRcptTo: ({ address }, _session, reject) => reject(new Error(`<${address}>: no such user`)),
  });

  const error = await createSmtpEmailSender({ smtpUrl: url, mailFrom })(email).catch((error: unknown) => error);

  expect(inspect(error)).toContain("no such user");
  expect(inspect(error)).not.toContain(email.to);
});

it.each([
  ["smtp://mail.example.com:587", true],
  ["smtp://127.0.0.1.example.com", true],
  ["smtp://localhost:25", false],
  ["smtp://[::1]:25", false],
])("sets requireTLS for %s to %s", (smtpUrl, expected) => {
  expect(getTlsOptions(smtpUrl).requireTLS).toBe(expected);
});
