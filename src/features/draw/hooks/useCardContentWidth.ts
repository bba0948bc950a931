import { useWindowDimensions } from "react-native";

/** The screen's gutter, a card's border and its padding. */
const SIDE_INSET = 16 + 1 + 12;

/** The width inside a full-width card. It is calculated, because measuring would draw every diagram twice. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * SIDE_INSET;
}
