import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;

/** True on short phones and with large text, where decoration would push the controls off the screen. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
