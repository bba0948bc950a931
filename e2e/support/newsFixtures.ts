import { test as baseTest } from "./fixtures";

/** `clearNewsAndEvents` removes the samples for one test, and puts them back after it. */
export const test = baseTest.extend<{ clearNewsAndEvents: () => Promise<unknown> }>({
  clearNewsAndEvents: async ({ api }, provide) => {
    const clearNewsAndEvents = () => Promise.all([api.send("DELETE", "/news"), api.send("DELETE", "/events")]);
    await provide(clearNewsAndEvents);
    await clearNewsAndEvents();
    await api.send("POST", "/sample-news-and-events");
  },
});
