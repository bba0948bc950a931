import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Dimensions } from "react-native";
import { createTestItem } from "../../../testing/createTestItem";
import { renderItem } from "../testing/renderItem";

async function openViewer(pictureNumber: number) {
  jest.spyOn(Image, "getCachePathAsync").mockImplementation(async (key) => `/cache/${key}`);
  const pictures = ["Inside", "Outside"].map((caption) => ({ mediaKey: caption, caption, width: 4, height: 3 }));
  await renderItem(createTestItem({ type: "pictures", pictures }));
  fireEvent.press(await screen.findByRole("button", { name: `Enlarge: Picture ${pictureNumber} of 2` }));
}

test("opens the viewer on the picture that was tapped", async () => {
  await openViewer(2);
  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

test("follows a swipe to the next picture", async () => {
  await openViewer(1);
  const layoutMeasurement = Dimensions.get("window");
  const contentSize = { width: 2 * layoutMeasurement.width, height: layoutMeasurement.height };

  fireEvent.scroll(screen.getByTestId("picture-pages"), {
    nativeEvent: { contentOffset: { x: layoutMeasurement.width, y: 0 }, layoutMeasurement, contentSize },
  });

  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

test("closes the viewer", async () => {
  await openViewer(1);
  fireEvent.press(await screen.findByRole("button", { name: "Close" }));
  expect(screen.queryByTestId("picture-pages")).toBeNull();
});
