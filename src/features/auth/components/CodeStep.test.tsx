import { screen } from "@testing-library/react-native";
import { createDeferred } from "../../../testing/createDeferred";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestSession } from "../../../testing/createTestPhone";
import { advanceTimers, enterText, openCodeStep, pressButton } from "../testing/welcomeSteps";

const CODE_LABEL = "Six-digit code";

test("submits on the sixth digit and keeps leading zeros", async () => {
  const { phone, listBodies, getSessionStatus } = await openCodeStep();
  phone.api.setHandler("POST /auth/verify", () => createTestSession());

  await enterText(CODE_LABEL, "00421");
  await enterText(CODE_LABEL, "004217");

  expect(listBodies("/auth/verify")).toEqual([{ email: "sam@example.com", code: "004217" }]);
  expect(getSessionStatus()).toBe("signed_in");
});

test("a wrong code is shown inline and cleared for the next attempt", async () => {
  const { phone } = await openCodeStep();
  phone.api.setHandler("POST /auth/verify", () => createErrorResponse(400, "invalid_code"));

  await enterText(CODE_LABEL, "111111");

  expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
});

test("an expired code ends the resend cooldown", async () => {
  const { phone } = await openCodeStep();
  phone.api.setHandler("POST /auth/verify", () => createErrorResponse(400, "expired_code"));

  await enterText(CODE_LABEL, "111111");

  expect(screen.getByRole("button", { name: "Resend code" })).toBeEnabled();
});

test("after too many attempts, resending waits as long as the server says", async () => {
  const { phone } = await openCodeStep();
  const response = createErrorResponse(429, "too_many_attempts", { "Retry-After": "300" });
  phone.api.setHandler("POST /auth/verify", () => response);

  await enterText(CODE_LABEL, "111111");

  expect(screen.getByText(/Too many wrong codes/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Resend in 5 min" })).toBeDisabled();
});

test("Retry sends the same code after a timeout", async () => {
  const { phone, getSessionStatus } = await openCodeStep();
  phone.api.setHandler("POST /auth/verify", () => createDeferred().promise);
  await enterText(CODE_LABEL, "004217");
  await advanceTimers(10_000);

  phone.api.setHandler("POST /auth/verify", () => createTestSession());
  await pressButton("Retry");

  expect(phone.api.requests.at(-1)?.body).toMatchObject({ code: "004217" });
  expect(getSessionStatus()).toBe("signed_in");
});

test("the cooldown counts time that passed while timers were suspended", async () => {
  const { phone } = await openCodeStep();
  expect(screen.getByRole("button", { name: "Resend in 30 s" })).toBeDisabled();

  phone.advanceClock(30_000);
  await advanceTimers(250);

  expect(screen.getByRole("button", { name: "Resend code" })).toBeEnabled();
});

test("resending requests a new code and restarts the cooldown", async () => {
  const { phone, listBodies } = await openCodeStep();
  phone.advanceClock(30_000);
  await advanceTimers(250);

  await pressButton("Resend code");

  expect(listBodies("/auth/request-code")).toHaveLength(2);
  expect(screen.getByText(/New code sent/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Resend in 30 s" })).toBeDisabled();
});

test("Change email returns to the address that was entered", async () => {
  await openCodeStep();

  await pressButton("Change email");

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("sam@example.com");
});
