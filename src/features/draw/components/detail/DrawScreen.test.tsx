import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  createTestDraw,
  getSavedDraws,
  pressButton,
  renderDrawScreen,
  selectMenuAction,
  SLOT_SWITCHING_CODE,
} from "../../testing/renderDrawScreen";
import { DrawScreen } from "./DrawScreen";

const DRAW_MENU = "Options for Spring league";
const renderDraw = () => renderDrawScreen(<DrawScreen drawId="draw-1" />, [createTestDraw()]);

test("shows each round's point total", async () => {
  await renderDraw();
  expect(screen.getByText("6 points · A-13-K-5")).toBeOnTheScreen();
});

test("shows all three panels of a block", async () => {
  await renderDraw();
  expect(screen.getAllByLabelText(/^Diagram of block 13,/)).toHaveLength(3);
});

test("badges only the block that switches slots", async () => {
  await renderDraw();
  expect(screen.getByRole("button", { name: /slot switch/ })).toHaveAccessibleName(
    new RegExp(`^${SLOT_SWITCHING_CODE},`),
  );
});

test("a formation opens its page", async () => {
  await renderDraw();
  await pressButton("K, Formation K");
  expect(router.push).toHaveBeenCalledWith("/formation/4way/K");
});

test.each([
  ["Rehearse Round 2", "/rehearse", "21-B-3"],
  ["Time Round 2", "/timer", "21-B-3"],
  ["Get videos", "/videos", "A-13-K-5-21-B-3"],
])("%s opens %s", async (name, pathname, codes) => {
  await renderDraw();
  await pressButton(name);
  expect(router.push).toHaveBeenCalledWith({
    pathname,
    params: expect.objectContaining({ discipline: "4way", codes }),
  });
});

test("shares the draw as text", async () => {
  const { phone } = await renderDraw();
  await selectMenuAction(DRAW_MENU, "Share as text");
  expect(phone.adapters.shareSheet.shareText).toHaveBeenCalledWith(
    "Spring league · 4-way · Open\nR1: A-13-K-5\nR2: 21-B-3",
  );
});

test("exports the PDF offline", async () => {
  const { phone } = await renderDraw();
  act(() => phone.setNetwork("offline"));
  await pressButton("Export PDF");
  expect(phone.adapters.shareSheet.sharePdf).toHaveBeenCalledWith({
    fileName: "Spring league.pdf",
    html: expect.stringContaining("21 - B - 3"),
  });
});

test("shares one round's diagrams", async () => {
  const { phone } = await renderDraw();
  await selectMenuAction("Options for Round 2", "Share diagrams");
  expect(phone.adapters.shareSheet.sharePdf).toHaveBeenCalledWith({
    fileName: "Spring league - Round 2.pdf",
    html: expect.not.stringContaining("Round 1"),
  });
});

test("Export PDF is busy while the phone prints", async () => {
  const { phone } = await renderDraw();
  jest.mocked(phone.adapters.shareSheet.sharePdf).mockReturnValue(new Promise(() => undefined));
  await pressButton("Export PDF");
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeBusy();
});

test("says so when the PDF fails", async () => {
  const { phone } = await renderDraw();
  jest.mocked(phone.adapters.shareSheet.sharePdf).mockRejectedValue(new Error("No space left on device"));
  await pressButton("Export PDF");
  expect(screen.getByText(/^Couldn't make the PDF/)).toBeOnTheScreen();
});

test("edits one round with the keypad", async () => {
  const { scope } = await renderDraw();
  await selectMenuAction("Options for Round 2", "Edit formations");
  for (const name of ["Delete last formation", "Block 7", "Save round"]) await pressButton(name);
  expect(getSavedDraws(scope)[0]?.rounds).toEqual([
    ["A", "13", "K", "5"],
    ["21", "B", "7"],
  ]);
});

test("redraws one round and leaves the other", async () => {
  const { scope } = await renderDraw();
  await selectMenuAction("Options for Round 2", "Redraw");
  await pressButton("Redraw round");

  const [firstRound, secondRound] = getSavedDraws(scope)[0]?.rounds ?? [];
  expect(firstRound).toEqual(["A", "13", "K", "5"]);
  expect(secondRound).not.toEqual(["21", "B", "3"]);
});

test("refuses a blank name", async () => {
  await renderDraw();
  await selectMenuAction(DRAW_MENU, "Rename");
  fireEvent.changeText(screen.getByLabelText("Name"), "  ");
  await pressButton("Save");
  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
});

test("goes back once the draw is deleted", async () => {
  const { scope } = await renderDraw();
  await selectMenuAction(DRAW_MENU, "Delete");
  await pressButton("Delete draw");
  expect(getSavedDraws(scope)).toEqual([]);
  expect(router.back).toHaveBeenCalledTimes(1);
});

test("says so when the draw is not on the phone", async () => {
  await renderDrawScreen(<DrawScreen drawId="unknown" />);
  expect(screen.getByText("This draw isn't saved on this phone.")).toBeOnTheScreen();
});
