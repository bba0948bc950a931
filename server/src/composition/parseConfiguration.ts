import { resolve } from "node:path";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";
import { isLoopbackUrl } from "../adapters/isLoopbackUrl";

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

const requiredString = z.string("is required");

function createIntegerSchema(max: number): z.ZodType<number, string> {
  return requiredString
    .refine((value) => /^\d+$/.test(value) && Number(value) <= max, `must be an integer from 0 to ${max}`)
    .transform(Number);
}

function createUrlSchema(protocol: RegExp, expectedForm: string): z.ZodType<URL, string> {
  return requiredString
    .pipe(z.url({ protocol, hostname: /./, error: `must be a URL such as ${expectedForm}` }))
    .transform((value) => new URL(value));
}

function isSingleMailbox(value: string): boolean {
  const mailboxes = addressparser(value, { flatten: true });
  return mailboxes.length === 1 && z.regexes.html5Email.test(mailboxes[0]?.address ?? "");
}

const environmentSchema = z.object({
  PORT: createIntegerSchema(65_535),
  PUBLIC_URL: createUrlSchema(/^https?$/, "https://api.example.com")
    .refine((url) => url.protocol === "https:" || isLoopbackUrl(url), "must use https unless its host is loopback")
    .refine((url) => url.href === `${url.origin}/`, "must be an origin, without path, query or credentials"),
  DATA_DIRECTORY: requiredString,
  AUTH_SECRET: requiredString.refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of \`openssl rand -hex 32\``,
  ),
  SMTP_URL: createUrlSchema(/^smtps?$/, "smtps://user:password@mail.example.com").refine(
    (url) => url.search === "" || isLoopbackUrl(url),
    "must have no query parameters unless its host is loopback, because they can disable TLS",
  ),
  MAIL_FROM: requiredString.refine(isSingleMailbox, "must be one email address, alone or as Name <address>"),
  HOST: z.string().default("127.0.0.1"),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10).optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export interface Configuration {
  host: string;
  port: number;
  publicUrl: string;
  dataDirectory: string;
  authSecret: string;
  smtpUrl: string;
  mailFrom: string;
  trustedProxyCount: number;
  logLevel: string;
}

/** An empty variable counts as unset. The error names every invalid variable and never repeats a value. */
export function parseConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join("; ")}`);
  }

  const variables = result.data;
  // The server speaks plain HTTP, so an https address implies one reverse proxy in front of it.
  const defaultProxyCount = variables.PUBLIC_URL.protocol === "https:" ? 1 : 0;
  return {
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.origin,
    dataDirectory: resolve(variables.DATA_DIRECTORY),
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL.href,
    mailFrom: variables.MAIL_FROM,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT ?? defaultProxyCount,
    logLevel: variables.LOG_LEVEL,
  };
}
