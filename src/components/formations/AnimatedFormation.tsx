import { useMemo, type ReactElement, type ReactNode } from "react";
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";
import type { Bounds } from "../../core/formations/drawing/bounds";
import { createLayerPaths } from "../../core/formations/drawing/createLayerPaths";
import { createLayers, type Paint } from "../../core/formations/drawing/layers";
import { SLOTS } from "../../core/formations/slots";
import type { Discipline, Frame } from "../../core/formations/types";
import { DiagramPlate, type DiagramSize } from "./DiagramPlate";

interface AnimatedFormationProps extends DiagramSize {
  /** Derive it from a clock or scrubber with `getMotionFrame` or `getTimelineFrame`. */
  frame: DerivedValue<Frame>;
  discipline: Discipline;
  bounds: Bounds;
  highlightedSlot?: number | null;
  accessibilityLabel?: string;
  borderRadius?: number;
  /** SVG elements in path units, drawn under the flyers. */
  children?: ReactNode;
}

interface LayerPathProps {
  paths: DerivedValue<string[]>;
  layerIndex: number;
  paint: Paint;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws nothing. An empty string would leave the previous path in place on some renderers. */
const EMPTY_PATH = "M0 0";

function LayerPath({ paths, layerIndex, paint }: LayerPathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[layerIndex] || EMPTY_PATH }));
  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
}

/** A moving formation. Only path data changes, on the UI thread, so a frame causes no React render. */
export function AnimatedFormation({
  frame,
  discipline,
  highlightedSlot,
  children,
  ...plateProps
}: AnimatedFormationProps): ReactElement {
  const layers = useMemo(() => createLayers(discipline, highlightedSlot), [discipline, highlightedSlot]);
  const paths = useDerivedValue(() => {
    const currentFrame = frame.get();
    // After a change of discipline, `frame` can lag by one update and still hold the other number of flyers.
    return currentFrame.poses.length === SLOTS[discipline].length
      ? createLayerPaths(currentFrame, discipline, layers)
      : [];
  });
  return (
    <DiagramPlate {...plateProps}>
      {children}
      {layers.map(({ paint }, layerIndex) => (
        <LayerPath key={layerIndex} paths={paths} layerIndex={layerIndex} paint={paint} />
      ))}
    </DiagramPlate>
  );
}
