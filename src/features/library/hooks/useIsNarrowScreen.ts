import { useWindowDimensions } from "react-native";

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < 360;
}
