import { PUBLISHED_DRAWS } from "../testing/publishedDraws";
import { createTestPool, FULL_POOL } from "../testing/testPool";
import { getClass } from "./drawPool";
import { parseDrawText } from "./parseDrawText";
import { reviewPostedDraw } from "./reviewPostedDraw";

const pool = createTestPool();
const reviewText = (text: string, classId?: string) =>
  reviewPostedDraw(parseDrawText(text, FULL_POOL), pool, classId ? getClass(pool, classId) : undefined);
const listWarnings = (text: string, classId?: string) =>
  reviewText(text, classId).rounds.flatMap(({ warnings }) => warnings.map(({ message }) => message));

test.each([
  ["A 13 A 5", "open", "A is repeated in this round."],
  ["A 3", "beginner", "3 is not in the Beginner class."],
  ["A 13", "open", "This round has 3 points. Open rounds have 5 or 6."],
  ["13 5 A B", "open", "This round already has 5 points before B."],
  ["A B C D", "rookie", "This round has 4 points. Rookie rounds have 3."],
  ["R2 A 13 5", "open", "The text calls this round 2."],
  ["HJP", "rookie", "Joined letters were read as H, J, P."],
])("%j in class %s can be saved, with a warning", (text, classId, expected) => {
  expect(listWarnings(text, classId)).toEqual([expected]);
  expect(reviewText(text, classId).canSave).toBe(true);
});

test("of the published draws, only the one that repeats block 15 has a warning", () => {
  const warnings = PUBLISHED_DRAWS.map(({ rounds }) => listWarnings(rounds.join("\n")));
  expect(warnings).toEqual([[], [], [], [], ["15 is also in round 6."]]);
});

test("a withdrawn formation gets a warning and still counts towards the total", () => {
  const formations = pool.formations.filter(({ code }) => code !== "Q");
  const { rounds } = reviewPostedDraw(parseDrawText("Q 4 21", FULL_POOL), { ...pool, formations });
  expect(rounds[0]?.warnings).toEqual([{ code: "Q", message: "Q is not in the dive pool." }]);
});

test("a repeat is legal once the class's pool is used up", () => {
  expect(listWarnings("A B C;D E F;G H J;K L M;N O P;Q A B", "rookie")).toEqual([]);
});

test.each([
  ["A B C;D E F;G H J", "rookie"],
  ["A B C D;E F G H;J K L M", "intermediate"],
  ["A 13;D E F;21 7", "beginner"],
  ["A 13 5;D 3 7;21 E 9", "open"],
  ["Cup · 4-way · Beginner\nA B C", "beginner"],
])("infers the class of %j", (text, expected) => {
  expect(reviewText(text).draw.classId).toBe(expected);
});

test("an unknown token prevents saving", () => {
  expect(reviewText("A 121 K").canSave).toBe(false);
});

test.each([
  ["A\n".repeat(31), "A draw can have up to 30."],
  ["A ".repeat(13), "Put each round on its own line."],
])("refuses an oversized draw without previewing it (%#)", (text, expected) => {
  expect(reviewText(text)).toMatchObject({ canSave: false, rounds: [], textError: expect.stringContaining(expected) });
});

test("says when leading numbers were read as labels", () => {
  expect(reviewText("1 A 13 5\n2 B 7 9").notes).toEqual([expect.stringContaining("read as round numbers")]);
});
