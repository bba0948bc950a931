import { memo, useMemo, useState, type ReactElement } from "react";
import { View, type LayoutRectangle } from "react-native";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { AnimatedFormation } from "../../../components/formations/AnimatedFormation";
import type { Timeline } from "../../../core/formations/motion/createTimeline";
import { centerFrameOnFlyer, getTimelineFrame } from "../../../core/formations/motion/getTimelineFrame";
import { getSlot } from "../../../core/formations/slots";
import type { Discipline } from "../../../core/formations/types";
import { getTeamBounds, MY_VIEW_BOUNDS } from "../core/stageBounds";
import { FlightPath } from "./FlightPath";

interface StageProps {
  timeline: Timeline;
  timeMs: DerivedValue<number>;
  discipline: Discipline;
  flyer: number | undefined;
  isMyView: boolean;
}

/** The flying team. No prop changes during playback, so it does not render. */
export const Stage = memo(function Stage({ timeline, timeMs, discipline, flyer, isMyView }: StageProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const teamBounds = useMemo(() => getTeamBounds(timeline), [timeline]);
  const teamFrame = useDerivedValue(() => getTimelineFrame(timeline, timeMs.get()));
  const frame = useDerivedValue(() =>
    isMyView && flyer !== undefined ? centerFrameOnFlyer(teamFrame.get(), flyer) : teamFrame.get(),
  );
  const subject = isMyView ? "The dive from your view" : "The dive from above";

  return (
    <View className="grow" onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <View className="absolute inset-0">
        <AnimatedFormation
          frame={frame}
          discipline={discipline}
          bounds={isMyView ? MY_VIEW_BOUNDS : teamBounds}
          highlightedSlot={flyer}
          width={layout?.width}
          size={layout?.height ?? 0}
          accessibilityLabel={
            flyer === undefined ? subject : `${subject}, ${getSlot(discipline, flyer).name} highlighted`
          }
        >
          {flyer !== undefined && (
            <FlightPath
              timeline={timeline}
              timeMs={timeMs}
              teamFrame={teamFrame}
              flyer={flyer}
              color={getSlot(discipline, flyer).color}
              isMyView={isMyView}
            />
          )}
        </AnimatedFormation>
      </View>
    </View>
  );
});
