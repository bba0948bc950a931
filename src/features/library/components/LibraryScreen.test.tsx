import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createErrorResponse } from "../../../testing/createFakeApi";
import { createTestFormation } from "../../../testing/createTestFormation";
import { createTestItem, createTestVideo } from "../../../testing/createTestItem";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import {
  ACTIVE_ENTITLEMENT,
  FREE_ENTITLEMENT,
  serveCatalogue,
  serveEntitlement,
} from "../../../testing/serveCatalogue";
import type { LibraryLink } from "../core/libraryFilters";
import { LibraryScreen } from "./LibraryScreen";

const ITEMS = [
  createTestItem({ id: "slots", title: "The four slots" }),
  createTestVideo({ id: "randoms/j.mov", title: "J · Donut", formationCode: "J" }),
  createTestVideo({
    id: "blocks/2.mov",
    title: "2 · Sidebody Donut",
    section: "blocks",
    level: "advanced",
    free: false,
  }),
  createTestVideo({ id: "8way-j", title: "J · Springbok", discipline: "8way", formationCode: "J" }),
];
const FOUR_WAY_TITLES = ["The four slots", "2 · Sidebody Donut", "J · Donut"];

async function renderLibrary(link: LibraryLink = {}, entitlement = FREE_ENTITLEMENT) {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: ITEMS, formations: [createTestFormation("J", "Donut")] });
  serveEntitlement(phone.api, entitlement);
  await renderScreen(<LibraryScreen {...link} />, await phone.launchSignedIn());
  return phone;
}

async function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await act(() => jest.advanceTimersByTimeAsync(50));
}

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText("Search the library"), query);
  await act(() => jest.advanceTimersByTimeAsync(50));
}

function expectTitles(expected: string[]) {
  const titles = ITEMS.map(({ title }) => title).filter((title) => screen.queryByLabelText(new RegExp(`^${title},`)));
  expect(titles.sort()).toEqual([...expected].sort());
}

test("opens on every section of the saved discipline", async () => {
  await renderLibrary();
  expectTitles(FOUR_WAY_TITLES);
});

test("switches discipline", async () => {
  await renderLibrary();
  await pressControl("8-way");
  expectTitles(["J · Springbok"]);
});

test("narrows to a section", async () => {
  await renderLibrary();
  await pressControl("Randoms");
  expectTitles(["J · Donut"]);
});

test("opens the section that a link names", async () => {
  await renderLibrary({ section: "basics" });
  expectTitles(["The four slots"]);
});

test("filters by the type that a link names", async () => {
  await renderLibrary({ type: "video" });
  expectTitles(["J · Donut", "2 · Sidebody Donut"]);
});

test("ignores a link's unknown section and type", async () => {
  await renderLibrary({ section: "all", type: "constructor" });
  expectTitles(FOUR_WAY_TITLES);
});

test("searches every section, whichever was open", async () => {
  await renderLibrary();
  await pressControl("Basics");
  await typeQuery("donut");
  expectTitles(["J · Donut", "2 · Sidebody Donut"]);
});

test.each([
  ["Filter by type", "Article", "The four slots"],
  ["Filter by level", "Advanced", "2 · Sidebody Donut"],
  ["Filter by formation", "J, Donut", "J · Donut"],
])("%s narrows the list", async (chipLabel, optionLabel, expectedTitle) => {
  await renderLibrary();
  await pressControl(chipLabel);
  await pressControl(optionLabel);
  expectTitles([expectedTitle]);
});

test("offers no level that reads as no filter", async () => {
  await renderLibrary();
  await pressControl("Filter by level");
  expect(screen.getAllByRole("radio", { name: /Beginner|Advanced|All levels/ })).toHaveLength(2);
});

test("removes a linked formation filter when its chip is pressed", async () => {
  await renderLibrary({ formationCode: "j" });
  await pressControl("Remove filter: J · Donut");
  expectTitles(FOUR_WAY_TITLES);
});

test("clears an empty result and keeps the discipline", async () => {
  await renderLibrary({ query: "xylophone", discipline: "8way" });
  expect(screen.getByText("No content matches")).toBeOnTheScreen();
  await pressControl("Clear filters");
  expectTitles(["J · Springbok"]);
});

test("says that no exits are published", async () => {
  await renderLibrary();
  await pressControl("Exits");
  expect(screen.getByText("The coaches have not published any yet.")).toBeOnTheScreen();
});

test("opens the Paywall for a locked item", async () => {
  await renderLibrary();
  await pressControl(/^2 · Sidebody Donut,.*Locked$/);
  expect(router.push).toHaveBeenCalledWith("/paywall?itemId=blocks%2F2.mov");
});

test.each([
  ["a free user", FREE_ENTITLEMENT, "Video · Free"],
  ["a subscriber", ACTIVE_ENTITLEMENT, "Video · All levels"],
])("describes a free video to %s", async (_, entitlement, expected) => {
  await renderLibrary({ section: "randoms" }, entitlement);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("opens a paid item for a subscriber", async () => {
  await renderLibrary({}, ACTIVE_ENTITLEMENT);
  await pressControl(/^2 · Sidebody Donut,.*0:06$/);
  expect(router.push).toHaveBeenCalledWith("/item/blocks%2F2.mov");
});

test("keeps the list and offers Retry when the server fails", async () => {
  const phone = await renderLibrary();
  phone.api.setHandler("GET /catalogue", () => createErrorResponse(500, "internal_error"));

  phone.enterForeground();

  expect(await screen.findByText("Couldn't check for updates.")).toBeOnTheScreen();
  expectTitles(FOUR_WAY_TITLES);
});

test("loads on Retry after a first sync timed out", async () => {
  const phone = createTestPhone();
  phone.api.setHandler("GET /catalogue", () => new Promise(() => undefined));
  await renderScreen(<LibraryScreen />, await phone.launchSignedIn());
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  serveCatalogue(phone.api, { items: ITEMS });

  await pressControl("Retry");

  expectTitles(FOUR_WAY_TITLES);
});
