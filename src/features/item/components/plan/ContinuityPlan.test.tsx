import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { getSlot } from "../../../../core/formations/slots";
import { createTestItem } from "../../../../testing/createTestItem";
import { renderItem } from "../../testing/renderItem";

function createPlanItem(slotIndexes = [0, 1, 2, 3]) {
  const diagram = { formationCode: "6", technique: "on_level", progress: 0.5 } as const;
  return createTestItem({
    type: "continuity_plan",
    continuityPlan: {
      steps: [{ caption: "Half-way", pictureKey: null, diagram }],
      slots: slotIndexes.map((slotIndex) => ({
        slotIndex,
        rows: [{ grips: `Grips of slot ${slotIndex}`, partner: "Solo", turn: "180°", key: "" }],
      })),
    },
  });
}

const getFirstTable = () => within(screen.getAllByTestId("slot-table")[0]!);
const countPathsWithColor = (slotIndex: number) =>
  screen.UNSAFE_queryAllByProps({ fill: getSlot("4way", slotIndex).color }).length;

test("shows one table per slot in the slot's colour", async () => {
  await renderItem(createPlanItem());
  const tables = screen.getAllByTestId("slot-table");
  expect(tables).toHaveLength(4);
  tables.forEach((table, index) => expect(table).toHaveStyle({ borderColor: getSlot("4way", index).color }));
});

test("puts the user's slot first", async () => {
  await renderItem(createPlanItem(), { preferences: { slotIndexByDiscipline: { "4way": 2 } } });
  expect(getFirstTable().getByText("Grips of slot 2")).toBeOnTheScreen();
  expect(getFirstTable().getByText("You")).toBeOnTheScreen();
});

test("collapses the other slots' tables until they are pressed", async () => {
  await renderItem(createPlanItem(), { preferences: { slotIndexByDiscipline: { "4way": 2 } } });
  expect(screen.queryByText("Grips of slot 3")).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "T · Tail", expanded: false }));

  expect(screen.getByText("Grips of slot 3")).toBeOnTheScreen();
});

test("expands every table when the plan has none for the user's slot", async () => {
  await renderItem(createPlanItem([0, 1]), { preferences: { slotIndexByDiscipline: { "4way": 2 } } });
  expect(screen.getAllByText(/^Grips of slot/)).toHaveLength(2);
});

test("keeps only the user's slot in full colour in the strip", async () => {
  await renderItem(createPlanItem(), { preferences: { slotIndexByDiscipline: { "4way": 2 } } });
  expect(countPathsWithColor(2)).toBeGreaterThan(0);
  expect(countPathsWithColor(0)).toBe(0);
});

test("reorders the tables when the user chooses a slot", async () => {
  await renderItem(createPlanItem());
  fireEvent.press(screen.getByText("Choose my slot"));
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Tail" })));
  expect(getFirstTable().getByText("T · Tail")).toBeOnTheScreen();
});

test("omits an empty field", async () => {
  await renderItem(createPlanItem());
  expect(screen.queryByText("Key")).toBeNull();
});

test("skips a slot that the discipline does not have", async () => {
  await renderItem(createPlanItem([0, 7]));
  expect(screen.getAllByTestId("slot-table")).toHaveLength(1);
});

test("tells a user with mirrored diagrams that the plan is not mirrored", async () => {
  await renderItem(createPlanItem(), { preferences: { isMirrored: true } });
  expect(screen.getByText(/not mirrored/)).toBeOnTheScreen();
});
