import { readRequestField } from "../../../testing/readRequestField";
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH, validateEmail } from "./emailRules";

const DOMAIN = "@example.com";

test("the rules are the server's", () => {
  expect(readRequestField("POST /auth/request-code", "email")).toMatchObject({
    maxLength: MAX_EMAIL_LENGTH,
    pattern: EMAIL_PATTERN.source,
  });
});

test.each([" Sam@Example.com\n", "o'brien+fs@mail.example.co.uk", DOMAIN.padStart(MAX_EMAIL_LENGTH, "a")])(
  "accepts %j",
  (text) => expect(validateEmail(text)).toBeUndefined(),
);

test.each(["sam@example", "sam smith@example.com", "sam..a@example.com", DOMAIN.padStart(MAX_EMAIL_LENGTH + 1, "a")])(
  "refuses %j",
  (text) => expect(validateEmail(text)).toBe("That doesn't look like an email address."),
);
