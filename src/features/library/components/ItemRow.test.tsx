import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestVideo } from "../../../testing/createTestItem";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { ItemRow } from "./ItemRow";

async function pressRow(free: boolean) {
  const item = createTestVideo({ free });
  const onOpen = jest.fn();
  await renderScreen(<ItemRow item={item} onOpen={onOpen} />, await createTestPhone().launchSignedIn());
  fireEvent.press(screen.getByText(item.title));
  return { item, onOpen };
}

test("calls onOpen instead of opening the item's screen", async () => {
  const { item, onOpen } = await pressRow(true);
  expect(onOpen).toHaveBeenCalledWith(item);
  expect(router.push).not.toHaveBeenCalled();
});

test("opens the Paywall instead of calling onOpen for a locked item", async () => {
  const { onOpen } = await pressRow(false);
  expect(router.push).toHaveBeenCalledWith("/paywall?itemId=video-1");
  expect(onOpen).not.toHaveBeenCalled();
});
