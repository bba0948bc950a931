import { getResponseData } from "../../../api/createApiClient";
import { useCachedQuery, type CachedQuery } from "../../../api/useCachedQuery";
import { useUserScope } from "../../../composition/UserScopeContext";
import type { CalendarEvent } from "../core/eventDates";

/** Past and upcoming events, earliest first. */
export function useEvents(): CachedQuery<CalendarEvent[]> {
  const { api } = useUserScope();
  return useCachedQuery("events", async () => (await getResponseData(api.GET("/events"))).events);
}
