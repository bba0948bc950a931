import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../testing/renderScreen";
import { launchWithPool } from "../../formations/testing/launchWithPool";
import { pressControl } from "../../formations/testing/pressControl";
import { gradeCard } from "../core/cardProgress";
import { createFlashCardStore } from "../createFlashCardStore";
import { FlashCardsScreen } from "./FlashCardsScreen";

async function renderWithKnownCards() {
  const { scope } = await launchWithPool();
  const known = gradeCard(undefined, "known", scope.getCurrentTime());
  const progressByCard = { "4way/A": known, "8way/A": known };
  await scope.getService(createFlashCardStore).update((record) => ({ ...record, progressByCard }));
  await renderScreen(<FlashCardsScreen />, scope);
}

test("each deck shows its own progress", async () => {
  await renderWithKnownCards();
  expect(screen.getByLabelText("4-way randoms, 1 of 2 known, 1 to study")).toBeOnTheScreen();
  expect(screen.getByLabelText("4-way blocks, 0 of 2 known, 2 to study")).toBeOnTheScreen();
  expect(screen.getByLabelText("8-way, 1 of 1 known, Next review tomorrow")).toBeOnTheScreen();
});

test("a confirmed reset erases one deck only", async () => {
  await renderWithKnownCards();
  await pressControl("Reset 4-way randoms");
  await pressControl("Reset progress");
  expect(screen.getByLabelText(/^4-way randoms, 0 of 2 known/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^8-way, 1 of 1 known/)).toBeOnTheScreen();
});

test("a cancelled reset erases nothing", async () => {
  await renderWithKnownCards();
  await pressControl("Reset 4-way randoms");
  await pressControl("Cancel");
  expect(screen.getByLabelText(/^4-way randoms, 1 of 2 known/)).toBeOnTheScreen();
});

test("a class without blocks empties the blocks deck", async () => {
  await renderWithKnownCards();
  await pressControl("4-way class: All classes");
  await pressControl("Rookie", "radio");
  expect(screen.getByLabelText("4-way blocks, No cards in this class")).toBeOnTheScreen();
});

test("unreadable progress loads on Retry", async () => {
  const { phone, scope } = await launchWithPool();
  phone.storage.isUnreadable = true;
  await renderScreen(<FlashCardsScreen />, scope);
  phone.storage.isUnreadable = false;
  await pressControl("Retry");
  expect(screen.getByText("4-way randoms")).toBeOnTheScreen();
});
