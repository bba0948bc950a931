import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { UserScope } from "../../../composition/createUserScope";
import { renderScreen } from "../../../testing/renderScreen";
import { launchWithPool, type PoolOptions } from "../../formations/testing/launchWithPool";
import { pressControl } from "../../formations/testing/pressControl";
import { STANDARD_DECKS, type Deck } from "../core/decks";
import { createFlashCardStore } from "../createFlashCardStore";
import { DeckScreen } from "./DeckScreen";

const [RANDOMS_DECK, BLOCKS_DECK, EIGHT_WAY_DECK] = STANDARD_DECKS;
const STAR_DECK: Deck = { title: "Round 1", discipline: "4way", codes: ["M"] };
const DAY_MS = 24 * 60 * 60 * 1000;

const renderDeck = (scope: UserScope, deck: Deck = RANDOMS_DECK) => renderScreen(<DeckScreen deck={deck} />, scope);
const getCardLabel = (): string => screen.getByTestId("flash-card").props["aria-label"];

async function openDeck(deck?: Deck, options?: PoolOptions) {
  const launch = await launchWithPool(options);
  await renderDeck(launch.scope, deck);
  return launch;
}

async function completeRandoms() {
  const launch = await openDeck();
  await pressControl("Known");
  await pressControl("Known");
  screen.unmount();
  return launch;
}

test("the front shows the code and hides the answer", async () => {
  await openDeck();
  expect(getCardLabel()).toBe("Random A. What does it look like?");
  expect(screen.queryByText("Unipod")).toBeNull();
});

test("the back gives the name and the user's grips", async () => {
  await openDeck(STAR_DECK, { preferences: { slotIndexByDiscipline: { "4way": 0 } } });
  await pressControl("Show answer");
  expect(getCardLabel()).toBe("Random M, Star. You take Outside Center's left wrist and Inside Center's right wrist.");
});

test("a picture front is described by its grips, without its code or name", async () => {
  const { scope } = await launchWithPool();
  await scope.getService(createFlashCardStore).update((record) => ({ ...record, front: "picture" }));
  await renderDeck(scope, STAR_DECK);
  expect(getCardLabel()).toContain("Outside Center takes Point's right wrist.");
  expect(screen.queryByLabelText(/Star|\bM\b/)).toBeNull();
});

test("a card that returns shows its front", async () => {
  await openDeck(STAR_DECK);
  await pressControl("Show answer");
  await pressControl("Again");
  expect(getCardLabel()).toBe("Random M. What does it look like?");
});

test("a swipe to the right marks the card known", async () => {
  await openDeck();
  act(() => fireGestureHandler(getByGestureTestId("card-swipe"), [{ translationX: 20 }, { translationX: 160 }]));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

test("the summary lists the missed cards", async () => {
  await openDeck();
  for (const name of ["Again", "Known", "Known"]) await pressControl(name);
  expect(screen.getByLabelText("First try: 1")).toBeOnTheScreen();
  expect(screen.getByText("A · Unipod")).toBeOnTheScreen();
});

test("undo restores the card and its saved progress", async () => {
  const { scope } = await openDeck();
  await pressControl("Known");
  await pressControl("Undo last answer");
  expect(getCardLabel()).toMatch(/^Random A/);
  expect(scope.getService(createFlashCardStore).getState().value.progressByCard).toEqual({});
});

test("known cards stay retired after a restart", async () => {
  const { phone } = await completeRandoms();
  await renderDeck(await phone.launchSignedIn());
  expect(screen.getByText("You know every card here. The next review is tomorrow.")).toBeOnTheScreen();
});

test("known cards return the next day", async () => {
  const { phone, scope } = await completeRandoms();
  phone.advanceClock(DAY_MS);
  await renderDeck(scope);
  expect(screen.getByText("1 of 2")).toBeOnTheScreen();
});

test("knowing a 4-way code leaves the same 8-way code due", async () => {
  await renderDeck((await completeRandoms()).scope, EIGHT_WAY_DECK);
  expect(getCardLabel()).toMatch(/^Random A/);
});

test("a deck of given codes includes retired cards", async () => {
  await renderDeck((await completeRandoms()).scope, STAR_DECK);
  expect(getCardLabel()).toMatch(/^Random M/);
});

test("Again ends a streak even when Known follows before it is saved", async () => {
  const { scope } = await launchWithPool();
  const store = scope.getService(createFlashCardStore);
  const progressByCard = { "4way/M": { known: true, lastSeen: "2020-01-01T12:00:00.000Z", streak: 5 } };
  await store.update((record) => ({ ...record, progressByCard }));
  await renderDeck(scope, STAR_DECK);
  fireEvent.press(screen.getByRole("button", { name: "Again" }));
  await pressControl("Known");
  expect(store.getState().value.progressByCard["4way/M"]?.streak).toBe(1);
});

test("a deck that the class filter empties can be studied without the filter", async () => {
  const { scope } = await launchWithPool();
  const classIdByDiscipline = { "4way": "rookie" };
  await scope.getService(createFlashCardStore).update((record) => ({ ...record, classIdByDiscipline }));
  await renderDeck(scope, BLOCKS_DECK);
  await pressControl("Study all classes");
  expect(getCardLabel()).toMatch(/^Block 3/);
});

test("the back of a slot-switching block names the user's next slot", async () => {
  await openDeck({ ...STAR_DECK, codes: ["3"] }, { preferences: { slotIndexByDiscipline: { "4way": 0 } } });
  await pressControl("Show answer");
  expect(screen.getByText("You continue the dive as Outside Center.")).toBeOnTheScreen();
});

test("a failed save is shown and the session continues", async () => {
  const { phone } = await openDeck();
  phone.storage.capacityBytes = 0;
  await pressControl("Known");
  expect(screen.getByText(/storage|space/i)).toBeOnTheScreen();
  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});
