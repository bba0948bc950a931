import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import type { Session } from "../../../api/types";
import { createDeferred } from "../../../testing/createDeferred";
import { createTestSession } from "../../../testing/createTestPhone";
import {
  advanceTimers,
  enterText,
  openCodeStep,
  openEmailStep,
  pressButton,
  submitEmail,
} from "../testing/welcomeSteps";

afterEach(() => jest.restoreAllMocks());

function expectPitchWithoutError() {
  expect(screen.getByRole("button", { name: "Sign in with email" })).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
}

test("a code request that succeeds after Cancel does not open the code step", async () => {
  const { phone } = await openEmailStep();
  const answer = createDeferred();
  phone.api.setHandler("POST /auth/request-code", () => answer.promise);
  await submitEmail();

  await pressButton("Cancel");
  answer.resolve();
  await advanceTimers();

  expectPitchWithoutError();
});

test("a session that arrives after Cancel is revoked and never stored", async () => {
  const { phone, listBodies, getSessionStatus } = await openCodeStep();
  const session = createTestSession();
  const answer = createDeferred<Session>();
  phone.api.setHandler("POST /auth/verify", () => answer.promise);
  await enterText("Six-digit code", "004217");

  await pressButton("Cancel");
  answer.resolve(session);
  await advanceTimers();

  expectPitchWithoutError();
  expect(getSessionStatus()).toBe("signed_out");
  expect(await phone.adapters.tokenStore.readSession()).toBeNull();
  expect(listBodies("/auth/sign-out")).toEqual([{ refreshToken: session.refreshToken }]);
});

test("Android's back action cancels sign-in instead of leaving the app", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openCodeStep();
  const handleBack = addListener.mock.lastCall?.[1] as () => boolean;

  act(() => expect(handleBack()).toBe(true));

  expectPitchWithoutError();
});
