import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { renderScreen } from "../../../../testing/renderScreen";
import { getSavedDraws, pressButton, renderDrawScreen } from "../../testing/renderDrawScreen";
import { PostedDrawScreen } from "./PostedDrawScreen";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText("Draw"), text);

test("pastes the clipboard and rehearses round 1 in the discipline that the title names", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("8-way cup\nR1 A-13-K-5\nR2 21-B-7");
  await renderDrawScreen(<PostedDrawScreen />);
  await pressButton("Paste from clipboard");
  await pressButton("Save and rehearse round 1");

  const params = {
    discipline: "8way",
    codes: "A-13-K-5",
    title: "Round 1 · 8-way cup",
    drawId: expect.any(String),
    roundIndex: "0",
  };
  expect(router.push).toHaveBeenCalledWith({ pathname: "/rehearse", params });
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
