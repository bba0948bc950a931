import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

const GUTTER = 16;

/** Returns a view's width and its `onLayout` handler. Until the first layout it assumes the screen less its gutters. */
export function useContentWidth(): [number, (event: LayoutChangeEvent) => void] {
  const maxWidth = useWindowDimensions().width - 2 * GUTTER;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  return [measuredWidth || maxWidth, ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)];
}
