import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestFormation } from "../../../testing/createTestFormation";
import { createTestVideo } from "../../../testing/createTestItem";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { serveCatalogue } from "../../../testing/serveCatalogue";
import { ItemThumbnail } from "./ItemThumbnail";

const HIDDEN = { includeHiddenElements: true };

async function renderPoster(network: "wifi" | "offline") {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { formations: [createTestFormation("M", "Star")] });
  const item = createTestVideo({ posterKey: "star.jpg", formationCode: "M" });
  await renderScreen(<ItemThumbnail item={item} width={116} />, await phone.launchSignedIn());
  await act(async () => phone.setNetwork(network));
  return phone;
}

async function renderFailedPoster(network: "wifi" | "offline") {
  const phone = await renderPoster(network);
  fireEvent(screen.getByTestId("item-poster", HIDDEN), "error", { nativeEvent: { error: "Not found" } });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return phone;
}

test("shows the formation when the poster cannot load", async () => {
  await renderFailedPoster("wifi");
  expect(screen.getByLabelText("Diagram of M, Star", HIDDEN)).toBeOnTheScreen();
});

test("tries the poster again after a reconnect", async () => {
  const phone = await renderFailedPoster("offline");
  expect(screen.queryByTestId("item-poster", HIDDEN)).toBeNull();

  phone.setNetwork("wifi");

  expect(await screen.findByTestId("item-poster", HIDDEN)).toBeOnTheScreen();
});

test("offline, shows the formation until a cached poster has loaded", async () => {
  await renderPoster("offline");
  expect(screen.getByLabelText("Diagram of M, Star", HIDDEN)).toBeOnTheScreen();

  fireEvent(screen.getByTestId("item-poster", HIDDEN), "load", { nativeEvent: {} });

  expect(screen.queryByLabelText("Diagram of M, Star", HIDDEN)).toBeNull();
});
