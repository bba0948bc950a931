import type { NewsItem } from "../api/useNews";
import type { CalendarEvent } from "../core/eventDates";

export function createTestEvent(startDate: string, endDate = startDate, title = `Event ${startDate}`): CalendarEvent {
  return { id: title, title, startDate, endDate, locationText: "Main hangar" };
}

export function createTestNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: "news-1",
    title: "Winter league",
    body: "The draw is out.",
    publishedAt: "2027-02-20T12:00:00.000Z",
    ...overrides,
  };
}
