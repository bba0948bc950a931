import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { createPreferencesStore } from "../../../../services/createPreferencesStore";
import { renderScreen } from "../../../../testing/renderScreen";
import { getSavedDraws, pressButton, renderDrawScreen } from "../../testing/renderDrawScreen";
import { PostedDrawScreen } from "./PostedDrawScreen";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText("Draw"), text);

test("pastes the clipboard and rehearses round 1 in the discipline that the title names", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("8-way cup\nR1 A-13-K-5\nR2 21-B-7");
  await renderDrawScreen(<PostedDrawScreen />);
  await pressButton("Paste from clipboard");
  await pressButton("Save and rehearse round 1 as Point");

  const params = {
    discipline: "8way",
    codes: "A-13-K-5",
    title: "Round 1 · 8-way cup",
    drawId: expect.any(String),
    roundIndex: "0",
  };
  expect(router.push).toHaveBeenCalledWith({ pathname: "/rehearse", params });
});

test("the slot that opens round 1 is saved as the user's", async () => {
  const { scope } = await renderDrawScreen(<PostedDrawScreen />);
  typeText("A 13 5");
  await pressButton("Save and rehearse round 1 as Tail");
  expect(scope.getService(createPreferencesStore).getState().value.slotIndexByDiscipline).toEqual({ "4way": 3 });
});

test("a user who has a slot is not asked for it again", async () => {
  const { scope } = await renderDrawScreen(<PostedDrawScreen />);
  typeText("A 13 5");
  await pressButton("Save and rehearse round 1 as Tail");
  typeText("B 7 9");
  await pressButton("Save and rehearse round 1");
  expect(getSavedDraws(scope)).toHaveLength(2);
});

test.each([
  ["Round numbers", ["E", "14", "3"]],
  ["Blocks", ["E", "14", "3", "1"]],
])("a last column of 1, 2, 3 cannot be saved until the user answers: %s", async (answer, expected) => {
  const { scope } = await renderDrawScreen(<PostedDrawScreen />);
  typeText("E-14-3\t1\nK-F-22-17\t2\nO-7-5\t3");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

  await pressButton(answer);
  await pressButton("Save");
  expect(getSavedDraws(scope)[0]?.rounds[0]).toEqual(expected);
});

test("keeps the typed text when the clipboard is empty or refused", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("");
  await renderDrawScreen(<PostedDrawScreen />);
  typeText("A 13");
  await pressButton("Paste from clipboard");

  expect(screen.getByLabelText("Draw")).toHaveDisplayValue("A 13");
  expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
});

test("cannot save an unknown token until a suggestion replaces it", async () => {
  const { scope } = await renderDrawScreen(<PostedDrawScreen />);
  typeText("A 121");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

  await pressButton("Replace 121 with 12 1");
  await pressButton("Save");
  expect(getSavedDraws(scope)[0]?.rounds).toEqual([["A", "12", "1"]]);
});

test("names the first round that needs fixing", async () => {
  await renderDrawScreen(<PostedDrawScreen />);
  typeText("A 13 5\nB 0 7\nC 23 9");
  expect(screen.getByText("Fix round 2 and 1 other round to save")).toBeOnTheScreen();
});

test("enters rounds with the keypad", async () => {
  await renderDrawScreen(<PostedDrawScreen />);
  await pressButton("Enter rounds with the keypad");
  for (const name of ["Block 1", "Random B", "Delete last formation", "Random A", "Next round", "Block 2", "Done"]) {
    await pressButton(name);
  }
  expect(screen.getByLabelText("Draw")).toHaveDisplayValue("R1: 1-A\nR2: 2");
});

test("still has the text after leaving and returning", async () => {
  const { scope } = await renderDrawScreen(<PostedDrawScreen />);
  typeText("A 13");
  screen.unmount();
  await renderScreen(<PostedDrawScreen />, scope);

  expect(screen.getByLabelText("Draw")).toHaveDisplayValue("A 13");
});

test("keeps the text when the draw cannot be saved", async () => {
  const { phone } = await renderDrawScreen(<PostedDrawScreen />);
  phone.storage.capacityBytes = 0;
  typeText("A 13");
  await pressButton("Save");

  expect(screen.getByLabelText("Draw")).toHaveDisplayValue("A 13");
  expect(screen.getByText(/Couldn't save to this phone/)).toBeOnTheScreen();
});
