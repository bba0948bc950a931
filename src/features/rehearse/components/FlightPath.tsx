import type { ReactElement } from "react";
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { INK_COLOR } from "../../../core/formations/drawing/colors";
import { getElement } from "../../../core/formations/getElement";
import type { Timeline } from "../../../core/formations/motion/createTimeline";
import { centerFrameOnFlyer } from "../../../core/formations/motion/getTimelineFrame";
import type { Frame } from "../../../core/formations/types";
import { createDestinationPath, createTrackPath, listPathPoses } from "../core/flightPath";
import { getScore } from "../core/pacing";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface FlightPathProps {
  timeline: Timeline;
  timeMs: DerivedValue<number>;
  teamFrame: DerivedValue<Frame>;
  flyer: number;
  color: string;
  isMyView: boolean;
}

/** The user's way to the next point: a dotted track, and their outline where it ends. */
export function FlightPath({ timeline, timeMs, teamFrame, flyer, color, isMyView }: FlightPathProps): ReactElement {
  const nextStepIndex = useDerivedValue(() => getScore(timeline, timeMs.get()));
  // Sampled once per point, and only moved into the user's view on each frame.
  const teamPoses = useDerivedValue(() => listPathPoses(timeline, nextStepIndex.get(), flyer));
  const poses = useDerivedValue(() => {
    if (!isMyView) return teamPoses.get();
    const viewer = getElement(teamFrame.get().poses, flyer);
    return centerFrameOnFlyer({ poses: [viewer, ...teamPoses.get()], grips: [] }, 0).poses.slice(1);
  });
  const destinationProps = useAnimatedProps(() => ({ d: createDestinationPath(poses.get()) }));
  const trackProps = useAnimatedProps(() => ({ d: createTrackPath(poses.get()) }));

  return (
    <>
      <AnimatedPath
        animatedProps={destinationProps}
        fill={color}
        fillOpacity={0.14}
        stroke={INK_COLOR}
        strokeOpacity={0.6}
        strokeWidth={20}
        strokeDasharray={[50, 60]}
      />
      <AnimatedPath
        animatedProps={trackProps}
        fill="none"
        stroke={INK_COLOR}
        strokeWidth={60}
        strokeDasharray={[1, 130]}
      />
    </>
  );
}
