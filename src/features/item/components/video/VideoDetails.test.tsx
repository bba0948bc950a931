import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestItem, createTestVideo } from "../../../../testing/createTestItem";
import { renderItem } from "../../testing/renderItem";

const VIDEO = createTestVideo({ title: "Open dive", level: "advanced", formationCodes: ["6", "M"] });

test("opens the player from the poster", async () => {
  await renderItem(VIDEO);
  fireEvent.press(screen.getByRole("button", { name: "Play" }));
  expect(router.push).toHaveBeenCalledWith("/player/video-1");
});

test("shows the level, duration and size", async () => {
  await renderItem(VIDEO);
  expect(screen.getByText("Advanced · 0:06")).toBeOnTheScreen();
  expect(screen.getByLabelText("Download, 1 MB · Standard")).toBeOnTheScreen();
});

test("names the formations in the order flown", async () => {
  await renderItem(VIDEO);
  const titles = screen.getAllByText(/ · Star/).map((title) => title.props.children);
  expect(titles).toEqual(["6 · Stardian", "M · Star"]);
});

test("opens a related item", async () => {
  await renderItem(VIDEO, { otherItems: [createTestItem({ id: "plan", title: "Block 6", formationCodes: ["6"] })] });
  fireEvent.press(screen.getByRole("button", { name: /^Block 6/ }));
  expect(router.push).toHaveBeenCalledWith("/item/plan");
});
