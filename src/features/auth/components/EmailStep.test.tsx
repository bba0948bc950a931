import { act, fireEvent, screen } from "@testing-library/react-native";
import { createDeferred } from "../../../testing/createDeferred";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { advanceTimers, enterText, openEmailStep, pressButton, submitEmail } from "../testing/welcomeSteps";

test("sends the address trimmed and in lower case", async () => {
  const { listBodies } = await openEmailStep();

  await submitEmail("Sam@Example.com ");

  expect(listBodies("/auth/request-code")).toEqual([{ email: "sam@example.com" }]);
  expect(screen.getByText("sam@example.com")).toBeOnTheScreen();
});

test.each([
  ["", "Enter your email address."],
  ["sam@example", "That doesn't look like an email address."],
])("refuses %j without a request", async (email, message) => {
  const { listBodies } = await openEmailStep();

  await submitEmail(email);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listBodies("/auth/request-code")).toEqual([]);
});

test("accepts an address that was corrected after an error", async () => {
  await openEmailStep();
  await submitEmail("sam@example");

  await submitEmail("sam@example.com");

  expect(screen.getByLabelText("Six-digit code")).toBeOnTheScreen();
});

test("shows no error while the first address is being typed", async () => {
  await openEmailStep();

  await enterText("Email address", "sa");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("the return key sends no second request while one is pending", async () => {
  const { phone, listBodies } = await openEmailStep();
  phone.api.setHandler("POST /auth/request-code", () => createDeferred().promise);
  await submitEmail();

  fireEvent(screen.getByLabelText("Email address"), "submitEditing");
  await advanceTimers();

  expect(listBodies("/auth/request-code")).toHaveLength(1);
});

test("a 429 says how long to wait", async () => {
  const { phone } = await openEmailStep();
  const response = createErrorResponse(429, "rate_limited", { "Retry-After": "450" });
  phone.api.setHandler("POST /auth/request-code", () => response);

  await submitEmail();

  expect(screen.getByText("Too many tries. Try again in 8 min.")).toBeOnTheScreen();
});

test("Retry continues after an offline attempt", async () => {
  const { phone } = await openEmailStep();
  act(() => phone.setNetwork("offline"));
  await submitEmail();
  expect(screen.getByText(/Can't reach OnLevel/)).toBeOnTheScreen();

  act(() => phone.setNetwork("cellular"));
  await pressButton("Retry");

  expect(screen.getByLabelText("Six-digit code")).toBeOnTheScreen();
});
