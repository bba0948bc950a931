import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { RowGroup } from "../../../components/RowGroup";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatEventDates, isInProgress, type CalendarEvent } from "../core/eventDates";
import { DateTile } from "./DateTile";

function EventRow({ event, currentTime }: { event: CalendarEvent; currentTime: Date }): ReactElement {
  const dates = formatEventDates(event);
  return (
    <Touchable
      accessibilityLabel={`${event.title}, ${dates}, ${event.locationText}`}
      onPress={() => router.push(`/events/${encodeURIComponent(event.id)}`)}
      className="flex-row items-center gap-3 p-3"
    >
      <DateTile date={event.startDate} isHighlighted={isInProgress(event, currentTime)} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="secondary">
          {dates}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {event.locationText}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}

export function EventRows({ events, currentTime }: { events: CalendarEvent[]; currentTime: Date }): ReactElement {
  return (
    <RowGroup>
      {events.map((event) => (
        <EventRow key={event.id} event={event} currentTime={currentTime} />
      ))}
    </RowGroup>
  );
}

export function EventRowsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3">
            <SkeletonBlock className="h-14 w-14" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-2/3" />
              <SkeletonBlock className="h-3 w-1/2" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
