import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createTestItem } from "../../../testing/createTestItem";
import { renderScreen } from "../../../testing/renderScreen";
import { launchWithPool, type PoolOptions } from "../testing/launchWithPool";
import { pressControl } from "../testing/pressControl";
import { FormationScreen } from "./FormationScreen";

const AS_POINT = { preferences: { slotIndexByDiscipline: { "4way": 0 } } };

async function renderFormation(code: string, options?: PoolOptions) {
  const { scope } = await launchWithPool(options);
  await renderScreen(<FormationScreen discipline="4way" code={code} />, scope);
}

test("the user's grips are shown in words", async () => {
  await renderFormation("M", AS_POINT);
  expect(screen.getByText("You take Outside Center's left wrist and Inside Center's right wrist.")).toBeOnTheScreen();
});

test("viewing another slot shows its job without making it the user's", async () => {
  await renderFormation("M", AS_POINT);
  await pressControl("View Inside Center");
  expect(screen.getByText("As Inside Center")).toBeOnTheScreen();
  expect(screen.getByText("You key.")).toBeOnTheScreen();
});

test("choosing a slot shows it as the user's", async () => {
  await renderFormation("M");
  await pressControl(/^Choose my slot/);
  await pressControl("Tail", "radio");
  expect(screen.getByText("You: Tail")).toBeOnTheScreen();
});

test("the mirror reverses the turn in words", async () => {
  await renderFormation("3", AS_POINT);
  await pressControl("Mirror diagrams", "switch");
  expect(screen.getByText("Turn 360° right with Outside Center.")).toBeOnTheScreen();
});

test("the vertical technique says who goes over", async () => {
  await renderFormation("3", AS_POINT);
  await pressControl("Vertical", "radio");
  expect(screen.getByText("Turn 360° left with Outside Center, going over.")).toBeOnTheScreen();
});

test("a block without a vertical technique has no technique switch", async () => {
  await renderFormation("6");
  expect(screen.queryByRole("radio", { name: "Vertical" })).toBeNull();
});

test("a slot-switching block is marked", async () => {
  await renderFormation("3");
  expect(screen.getByText("Slot switch")).toBeOnTheScreen();
});

test("a screen reader's step pauses the inter a tenth further on", async () => {
  await renderFormation("3");
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "10%" });
});

test("only the classes that draw the formation are listed", async () => {
  await renderFormation("6");
  expect(screen.getByText("Open")).toBeOnTheScreen();
  expect(screen.queryByText("Rookie")).toBeNull();
});

test("tagged items of the same discipline are listed, with dives last", async () => {
  const items = [
    createTestItem({ id: "dive", title: "Item: dive", formationCodes: ["A", "6"] }),
    createTestItem({ id: "own", title: "Item: own", formationCodes: ["6"] }),
    createTestItem({ id: "other", title: "Item: other code", formationCodes: ["3"] }),
    createTestItem({ id: "8way", title: "Item: 8-way", discipline: "8way", formationCodes: ["6"] }),
  ];
  await renderFormation("6", { items });
  expect(screen.getAllByText(/^Item:/).map(({ props }) => props.children)).toEqual(["Item: own", "Item: dive"]);
});

test("Ask about this names the formation", async () => {
  await renderFormation("6");
  await pressControl("Ask about this");
  expect(router.push).toHaveBeenCalledWith({
    pathname: "/ask/new",
    params: { discipline: "4way", formationCode: "6" },
  });
});

test("the formation before the first is the last", async () => {
  await renderFormation("A");
  await pressControl("Previous formation");
  expect(router.setParams).toHaveBeenCalledWith({ code: "6" });
});

test("an unknown code is not found", async () => {
  await renderFormation("I");
  expect(screen.getByText("That code is not in the 4-way dive pool.")).toBeOnTheScreen();
});
