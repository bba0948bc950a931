import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { createTestEvent, createTestNewsItem } from "../testing/fixtures";
import { CalendarScreen } from "./CalendarScreen";
import { EventScreen } from "./EventScreen";
import { NewsItemScreen } from "./NewsItemScreen";
import { NewsListScreen } from "./NewsListScreen";

const EVENTS = [createTestEvent("2027-01-09"), createTestEvent("2027-03-12", "2027-03-14", "camp")];

function createPhone() {
  const phone = createTestPhone();
  phone.api.setHandler("GET /news", () => ({ news: [createTestNewsItem()] }));
  phone.api.setHandler("GET /events", () => ({ events: EVENTS }));
  return phone;
}

async function createPhoneWithSavedNews() {
  const phone = createPhone();
  await (await phone.launchSignedIn()).storage.writeCache("news", [createTestNewsItem()]);
  return phone;
}

test("a news row opens its item", async () => {
  await renderScreen(<NewsListScreen />, await createPhone().launchSignedIn());

  fireEvent.press(await screen.findByText("Winter league"));

  expect(router.push).toHaveBeenCalledWith("/news/news-1");
});

test("saved news stays on screen when a refresh is refused", async () => {
  const phone = await createPhoneWithSavedNews();
  phone.api.setHandler("GET /news", () => createErrorResponse(429, "rate_limited"));

  await renderScreen(<NewsListScreen />, await phone.launchSignedIn());

  expect(await screen.findByText("Couldn't check for updates.")).toBeOnTheScreen();
  expect(screen.getByText("Winter league")).toBeOnTheScreen();
});

test("an item that the server no longer lists is not found", async () => {
  await renderScreen(<NewsItemScreen newsItemId="deleted" />, await createPhone().launchSignedIn());

  expect(await screen.findByText("This is no longer here")).toBeOnTheScreen();
});

test("offline, an item that is not saved offers Retry instead of claiming it was deleted", async () => {
  const phone = await createPhoneWithSavedNews();
  phone.setNetwork("offline");

  await renderScreen(<NewsItemScreen newsItemId="news-2" />, await phone.launchSignedIn());

  expect(await screen.findByText("Not on this phone yet")).toBeOnTheScreen();
});

test("the calendar lists past events apart from upcoming ones", async () => {
  await renderScreen(<CalendarScreen />, await createPhone().launchSignedIn());
  await screen.findByText("March 2027");
  expect(screen.queryByText("January 2027")).toBeNull();

  fireEvent.press(screen.getByText("Past"));

  expect(screen.getByText("January 2027")).toBeOnTheScreen();
});

test("an event is shared with its dates and location", async () => {
  const phone = createPhone();
  await renderScreen(<EventScreen eventId="camp" />, await phone.launchSignedIn());

  fireEvent.press(await screen.findByText("Share with your team"));

  expect(phone.adapters.shareSheet.shareText).toHaveBeenCalledWith("camp\n12–14 March\nMain hangar");
});
