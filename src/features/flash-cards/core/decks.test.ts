import { createTestFormation } from "../../../testing/createTestFormation";
import { listDeckCards, parseDeckLink, type Deck, type DeckLink } from "./decks";

const POOL = ["A", "K", "1", "13"].map((code) => createTestFormation(code));
const listCodes = (link: DeckLink) => listDeckCards(parseDeckLink(link) as Deck, POOL).map(({ code }) => code);

test.each([
  ["4way-randoms", ["A", "K"]],
  ["4way-blocks", ["1", "13"]],
  ["8way", ["A", "K", "1", "13"]],
])("the %s deck takes %j from a pool", (deckId, expected) => {
  expect(listCodes({ deckId })).toEqual(expected);
});

test("a deck of given codes holds each code of the pool once", () => {
  expect(listCodes({ discipline: "4way", codes: "13-a-13-99" })).toEqual(["A", "13"]);
});

test("a blank title is replaced", () => {
  expect(parseDeckLink({ discipline: "4way", codes: "A", title: " " })?.title).toBe("Flash cards");
});

test.each<DeckLink>([{}, { deckId: "2way" }, { codes: "A" }, { discipline: "4way", codes: ["A", "B"] }])(
  "the link %j names no deck",
  (link) => {
    expect(parseDeckLink(link)).toBeUndefined();
  },
);
