import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { QueryContent } from "../../../components/QueryContent";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useCurrentTime } from "../../../services/useCurrentTime";
import { useEvents } from "../api/useEvents";
import { groupEventsByMonth, isUpcoming, type CalendarEvent } from "../core/eventDates";
import { EventRows, EventRowsSkeleton } from "./EventRows";

type Period = "upcoming" | "past";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
] as const;

function EventMonths({ events }: { events: CalendarEvent[] }): ReactElement {
  const currentTime = useCurrentTime();
  const [period, setPeriod] = useState<Period>("upcoming");
  const pastEvents = events.filter((event) => !isUpcoming(event, currentTime)).reverse();
  const isPastShown = period === "past" && pastEvents.length > 0;
  const months = groupEventsByMonth(
    isPastShown ? pastEvents : events.filter((event) => isUpcoming(event, currentTime)),
  );

  return (
    <>
      {pastEvents.length > 0 && (
        <SegmentedControl accessibilityLabel="Events" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      )}
      {months.map((month) => (
        <View key={month.title} className="gap-3">
          <SectionHeader title={month.title} />
          <EventRows events={month.events} currentTime={currentTime} />
        </View>
      ))}
      {months.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title="Nothing coming up"
          message="Camps and competitions appear here when the coaches add them."
          action={{ label: "Read the news", onPress: () => router.push("/news") }}
        />
      )}
    </>
  );
}

export function CalendarScreen(): ReactElement {
  const query = useEvents();
  return (
    <Screen title="Calendar" onRefresh={query.refetch}>
      <QueryContent query={query} errorTitle="Couldn't load the calendar" skeleton={<EventRowsSkeleton rowCount={4} />}>
        {(events) => <EventMonths events={events} />}
      </QueryContent>
    </Screen>
  );
}
