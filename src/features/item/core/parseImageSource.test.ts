import fc from "fast-check";
import { parseImageSource } from "./parseImageSource";

test("reads a media key", () => {
  expect(parseImageSource("media:3fa9-c1.jpg")).toEqual({ kind: "media", mediaKey: "3fa9-c1.jpg" });
});

test("reads a discipline and a code", () => {
  expect(parseImageSource("formation:8way/13")).toEqual({ kind: "formation", discipline: "8way", code: "13" });
});

test.each(["media:", "media:..", "media:a/b", "formation:2way/A", "formation:4way/", "door.jpg"])(
  "rejects %s",
  (source) => {
    expect(parseImageSource(source)).toBeUndefined();
  },
);

test("rejects every web address", () => {
  const property = fc.property(fc.webUrl(), (url) => parseImageSource(url) === undefined);
  fc.assert(property, { seed: 1 });
});
