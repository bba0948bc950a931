import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestItem } from "../../../testing/createTestItem";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { serveCatalogue } from "../../../testing/serveCatalogue";
import { NewContentSection } from "./NewContentSection";

test("opens a new item", async () => {
  const phone = createTestPhone();
  serveCatalogue(phone.api, { items: [createTestItem({ id: "slots", title: "The four slots" })] });
  await renderScreen(<NewContentSection />, await phone.launchSignedIn());

  fireEvent.press(screen.getByText("The four slots"));

  expect(router.push).toHaveBeenCalledWith("/item/slots");
});

test("loads on Retry after a failed first sync", async () => {
  const phone = createTestPhone();
  await renderScreen(<NewContentSection />, await phone.launchSignedIn());
  serveCatalogue(phone.api, { items: [createTestItem({ title: "The four slots" })] });

  fireEvent.press(screen.getByText("Retry"));

  expect(await screen.findByText("The four slots")).toBeOnTheScreen();
});
