import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestItem } from "../../../testing/createTestItem";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { serveCatalogue } from "../../../testing/serveCatalogue";
import { createTestEvent, createTestNewsItem } from "../../news/testing/fixtures";
import { HomeScreen } from "./HomeScreen";

const EVENT_DATES = ["2027-02-01", "2027-03-10", "2027-04-10", "2027-05-10", "2027-06-10"];

async function renderHome() {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: [createTestItem({ title: "The four slots" })] });
  phone.api.setHandler("GET /news", () => ({ news: [createTestNewsItem()] }));
  phone.api.setHandler("GET /events", () => ({ events: EVENT_DATES.map((date) => createTestEvent(date)) }));
  await renderScreen(<HomeScreen />, await phone.launchSignedIn());
  await screen.findByText("Winter league");
  return phone;
}

function listEventTitles() {
  return screen.getAllByText(/^Event /).map(({ children }) => children.join(""));
}

test("lists the next three events", async () => {
  await renderHome();

  expect(listEventTitles()).toEqual(["Event 2027-03-10", "Event 2027-04-10", "Event 2027-05-10"]);
});

test("drops an event that finished while the app was in the background", async () => {
  const phone = await renderHome();

  phone.advanceClock(12 * 86_400_000);
  await act(async () => phone.enterForeground());

  expect(listEventTitles()).toEqual(["Event 2027-04-10", "Event 2027-05-10", "Event 2027-06-10"]);
});

test("shows every saved section while no request has been answered", async () => {
  const phone = await renderHome();
  screen.unmount();
  phone.adapters.fetch = () => new Promise(() => {});

  await renderScreen(<HomeScreen />, await phone.launchSignedIn());

  for (const title of ["The four slots", "Event 2027-03-10", "Winter league"]) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

test("a new user chooses a slot from Home", async () => {
  await renderHome();

  fireEvent.press(screen.getByText("Choose my slot"));
  fireEvent.press(screen.getByRole("radio", { name: "Tail" }));

  expect(await screen.findByText("My slot: Tail")).toBeOnTheScreen();
});

test.each([
  ["Read the Basics", { pathname: "/library", params: { section: "basics" } }],
  ["See all", { pathname: "/library", params: { section: "all" } }],
  ["Calendar", "/calendar"],
  ["All news", "/news"],
])("%s opens %j", async (label, expected) => {
  await renderHome();

  fireEvent.press(screen.getByText(label));

  expect(router.navigate).toHaveBeenCalledWith(expected);
});

test.each([
  ["Winter league", "/news/news-1"],
  ["Event 2027-03-10", "/events/Event%202027-03-10"],
])("the entry %s opens its detail", async (title, expected) => {
  await renderHome();

  fireEvent.press(screen.getByText(title));

  expect(router.push).toHaveBeenCalledWith(expected);
});
