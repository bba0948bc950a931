import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses a control and lets the save that it starts finish. */
export async function pressControl(name: string | RegExp, role: "button" | "radio" | "switch" = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
