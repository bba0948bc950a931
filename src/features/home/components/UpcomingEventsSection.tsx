import type { ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import { useCurrentTime } from "../../../services/useCurrentTime";
import { useEvents } from "../../news/api/useEvents";
import { EventRows, EventRowsSkeleton } from "../../news/components/EventRows";
import { isUpcoming } from "../../news/core/eventDates";
import { HomeSection } from "./HomeSection";

const MAX_EVENT_COUNT = 3;

export function UpcomingEventsSection(): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <HomeSection
      title="Coming up"
      link={{ label: "Calendar", href: "/calendar" }}
      query={useEvents()}
      errorMessage="Couldn't load the calendar."
      skeleton={<EventRowsSkeleton rowCount={2} />}
    >
      {(events) => {
        const nextEvents = events.filter((event) => isUpcoming(event, currentTime)).slice(0, MAX_EVENT_COUNT);
        if (nextEvents.length === 0) return <Notice message="No camps or competitions on the calendar yet." />;
        return <EventRows events={nextEvents} currentTime={currentTime} />;
      }}
    </HomeSection>
  );
}
