import { renderHook } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { useIosAnnouncement } from "./useIosAnnouncement";

test("announces each new message once, on iOS only", () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const { rerender } = renderHook(useIosAnnouncement, { initialProps: undefined });

  rerender("Wrong code");
  rerender("Wrong code");

  expect(announce.mock.calls).toEqual(Platform.OS === "ios" ? [["Wrong code"]] : []);
});
