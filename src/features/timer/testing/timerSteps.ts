import { act, fireEvent, screen } from "@testing-library/react-native";

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lands one finger on `label` while `heldFingerCount` others are still down. */
export function landFinger(label: string | RegExp, timestamp: number, heldFingerCount = 0) {
  const touches = Array.from({ length: heldFingerCount + 1 }, () => ({ timestamp }));
  fireEvent(screen.getByLabelText(label), "responderStart", {
    nativeEvent: { changedTouches: [{ timestamp }], touches },
  });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}
