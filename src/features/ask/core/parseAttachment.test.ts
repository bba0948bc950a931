import { readRequestField } from "../../../testing/readRequestField";
import { MAX_ITEM_ID_LENGTH, MAX_VIDEO_TIME_SEC, parseAttachment } from "./parseAttachment";

const NO_FIELDS = { itemId: null, videoTimeSec: null, discipline: null, formationCode: null };

test.each([
  [
    { itemId: "21", videoTimeSec: "0" },
    { itemId: "21", videoTimeSec: 0 },
  ],
  [{ itemId: "21", videoTimeSec: "90000" }, { itemId: "21" }],
  [{ itemId: "21", videoTimeSec: "soon", discipline: "4way" }, { itemId: "21" }],
  [
    { discipline: "8way", formationCode: "J", videoTimeSec: "3" },
    { discipline: "8way", formationCode: "J" },
  ],
])("reads %j as %j", (parameters, expected) => {
  expect(parseAttachment(parameters)).toEqual({ ...NO_FIELDS, ...expected });
});

test.each([{}, { formationCode: "J" }, { discipline: "4way", formationCode: "23" }, { itemId: "x".repeat(501) }])(
  "attaches nothing for unusable parameters (%#)",
  (parameters) => {
    expect(parseAttachment(parameters)).toBeNull();
  },
);

test("the limits are the server's", () => {
  expect(readRequestField("POST /questions", "itemId").maxLength).toBe(MAX_ITEM_ID_LENGTH);
  expect(readRequestField("POST /questions", "videoTimeSec").maximum).toBe(MAX_VIDEO_TIME_SEC);
});
