import { screen } from "@testing-library/react-native";
import { createTestItem } from "../../../testing/createTestItem";
import { renderItem } from "../testing/renderItem";

test("labels each cell with its entering exit and next exit", async () => {
  const chart = { enteringExits: ["Bow"], nextExits: ["Star", "Donut"], cells: [["", "Tail moves first"]] };

  await renderItem(createTestItem({ type: "chart", chart }));

  expect(screen.getByLabelText("Bow to Star: no recommendation")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bow to Donut: Tail moves first")).toBeOnTheScreen();
});
