import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { WelcomeScreen } from "../components/WelcomeScreen";

export function advanceTimers(durationMs = 0): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTimers();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function submitEmail(email = "sam@example.com"): Promise<void> {
  await enterText("Email address", email);
  await pressButton("Send code");
}

export async function openEmailStep() {
  const phone = createTestPhone();
  phone.api.setHandler("POST /auth/request-code", () => undefined);
  const services = await phone.launch();
  await renderScreen(<WelcomeScreen />, services);
  await pressButton("Sign in with email");
  return {
    phone,
    getSessionStatus: () => services.sessionManager.store.getState().status,
    listBodies: (path: string) => phone.api.requests.filter((request) => request.path === path).map(({ body }) => body),
  };
}

export async function openCodeStep() {
  const context = await openEmailStep();
  await submitEmail();
  return context;
}
