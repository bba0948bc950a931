import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { expect, it } from "vitest";
import { parseConfiguration } from "./parseConfiguration";

const environment = {
  PORT: "4000",
  PUBLIC_URL: "https://api.example.com/",
  DATA_DIRECTORY: "/var/lib/onlevel",
  AUTH_SECRET: "3f9c1b7e5a2d48c6b0e1f7a9d3c5e8b2",
  SMTP_URL: "smtps://user:password@mail.example.com",
  MAIL_FROM: "OnLevel <sign-in@example.com>",
};

it("listens on loopback behind one proxy by default", () => {
  expect(parseConfiguration(environment)).toMatchObject({
    host: "127.0.0.1",
    port: 4000,
    publicUrl: "https://api.example.com",
    trustedProxyCount: 1,
    logLevel: "info",
  });
});

it("trusts no proxy when PUBLIC_URL is plain HTTP on loopback", () => {
  expect(parseConfiguration({ ...environment, PUBLIC_URL: "http://localhost:4000" }).trustedProxyCount).toBe(0);
});

it("takes an explicit TRUSTED_PROXY_COUNT", () => {
  expect(parseConfiguration({ ...environment, TRUSTED_PROXY_COUNT: "0" }).trustedProxyCount).toBe(0);
});

it("names every missing variable in one error", () => {
  const expectedProblems = Object.keys(environment).map((name) => `${name} is required`);
  expect(() => parseConfiguration({ PORT: "" })).toThrow(expectedProblems.join("; "));
});

it.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["PUBLIC_URL", "api.example.com"],
  ["PUBLIC_URL", "http://api.example.com"],
  ["PUBLIC_URL", "http://localhost.example.com"],
  ["PUBLIC_URL", "https://example.com/api"],
  ["AUTH_SECRET", "3f9c1b7e5a2d48c6"],
  ["AUTH_SECRET", "changeme".repeat(4)],
  ["SMTP_URL", "https://mail.example.com"],
  ["SMTP_URL", "smtp://"],
  ["SMTP_URL", "smtp://mail.example.com?requireTLS=false"],
  ["MAIL_FROM", "OnLevel"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["LOG_LEVEL", "verbose"],
])("refuses %s=%s", (name, value) => {
  expect(() => parseConfiguration({ ...environment, [name]: value })).toThrow(`Invalid configuration: ${name} `);
});

it("does not repeat an invalid value, which may hold a password", () => {
  expect(() => parseConfiguration({ ...environment, SMTP_URL: "user:hunter2@mail.example.com" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("hunter2") }),
  );
});

it("refuses .env.example only for its empty secret", () => {
  const example = parseEnv(readFileSync(join(import.meta.dirname, "../../.env.example"), "utf8"));
  expect(() => parseConfiguration(example)).toThrow(/^Invalid configuration: AUTH_SECRET is required$/);
});
