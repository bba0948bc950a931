import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { View } from "react-native";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { Text } from "../../../components/Text";
import { useToast } from "../../../components/Toast";
import { useServices } from "../../../composition/ServicesContext";
import { useCurrentTime } from "../../../services/useCurrentTime";
import { useEvents } from "../api/useEvents";
import {
  formatCalendarDate,
  formatCountdown,
  formatDateRange,
  formatEventLength,
  isInProgress,
  isUpcoming,
  type CalendarEvent,
} from "../core/eventDates";
import { DateTile } from "./DateTile";
import { RecordScreen } from "./RecordScreen";

const FULL_DATE_PATTERN = "EEEE d MMMM yyyy";

function EventDetails({ event }: { event: CalendarEvent }): ReactElement {
  const { shareSheet } = useServices();
  const showToast = useToast();
  const currentTime = useCurrentTime();
  const isEventUpcoming = isUpcoming(event, currentTime);
  const isOneDay = event.startDate === event.endDate;

  function shareEvent(): void {
    shareSheet
      .shareText([event.title, formatDateRange(event), event.locationText].join("\n"))
      .catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <DateTile date={event.startDate} isHighlighted={isInProgress(event, currentTime)} />
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Badge label={formatCountdown(event, currentTime)} tone={isEventUpcoming ? "accent" : "neutral"} />
          {!isOneDay && <Badge label={`Lasts ${formatEventLength(event)}`} tone="neutral" />}
        </View>
      </View>
      <Text variant="title" role="heading">
        {event.title}
      </Text>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          title={formatCalendarDate(event.startDate, FULL_DATE_PATTERN)}
          subtitle={isOneDay ? "Date" : "First day"}
        />
        {!isOneDay && (
          <ListRow
            icon={CalendarCheck}
            title={formatCalendarDate(event.endDate, FULL_DATE_PATTERN)}
            subtitle="Last day"
          />
        )}
        <ListRow icon={MapPin} title={event.locationText} subtitle="Location" />
      </RowGroup>
      {isEventUpcoming && <Button label="Share with your team" icon={Share} variant="secondary" onPress={shareEvent} />}
    </>
  );
}

export function EventScreen({ eventId }: { eventId: string }): ReactElement {
  return (
    <RecordScreen title="Event" query={useEvents()} recordId={eventId}>
      {(event) => <EventDetails event={event} />}
    </RecordScreen>
  );
}
