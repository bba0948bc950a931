import { useState, type ReactElement, type ReactNode } from "react";
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampTransform, IDENTITY_TRANSFORM, scaleTransform, type Size } from "./zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;

interface ZoomableViewProps {
  /** Width over height of content that is letterboxed in the view, so that panning stops at the content's edges. */
  contentAspectRatio?: number;
  /** A scrolling parent disables its own swipe while this reports true. */
  onZoomChange?: (isZoomed: boolean) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills its parent. Pinch zooms, a drag pans while zoomed, and a double tap zooms in or resets. */
export function ZoomableView({ contentAspectRatio, onZoomChange, style, children }: ZoomableViewProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });

  function reportZoom(isZoomedNow: boolean): void {
    setIsZoomed(isZoomedNow);
    onZoomChange?.(isZoomedNow);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewport.set({ width: layout.width, height: layout.height });
    transform.set(clampTransform(transform.get(), layout, contentAspectRatio));
  }

  const pinch = Gesture.Pinch()
    .withTestId("zoom-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const scaled = scaleTransform(current, current.scale * scaleChange, { x: focalX, y: focalY }, viewport.get());
      transform.set(clampTransform(scaled, viewport.get(), contentAspectRatio));
    })
    .onEnd(() => scheduleOnRN(reportZoom, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .withTestId("zoom-pan")
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, viewport.get(), contentAspectRatio));
    });

  const doubleTap = Gesture.Tap()
    .withTestId("zoom-double-tap")
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart((point) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const scaled = scaleTransform(transform.get(), scale, point, viewport.get());
      transform.set(withTiming({ ...clampTransform(scaled, viewport.get(), contentAspectRatio) }));
      scheduleOnRN(reportZoom, scale > 1);
    });

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} onLayout={handleLayout} style={[{ flex: 1, overflow: "hidden" }, style]}>
        <Animated.View testID="zoom-content" style={[{ flex: 1 }, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
