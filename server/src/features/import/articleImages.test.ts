import { expect, it } from "vitest";
import { listArticleImageSources, replaceArticleImageSources } from "./articleImages";

it("lists pictures in lists, quotes, tables and references, but not formations or code", () => {
  const markdown =
    "- ![](a.png)\n\n> ![](<b c.png>)\n\n| x |\n|---|\n| ![](d.png) |\n\n![e] ![](formation:4way/A) `![](f.png)`\n\n[e]: e.png";
  expect(listArticleImageSources(markdown).sort()).toEqual(["a.png", "b c.png", "d.png", "e.png"]);
});

it.each([
  ["![](https://example.com/a.png)", "is a URL"],
  ["![](//example.com/a.png)", "is a URL"],
  ["![](formation:4way/I)", "must name a discipline and a code"],
  ['<img src="a.png">', "HTML images are not supported"],
  ["![Grip](my picture.png)", "a name with spaces"],
])("refuses %s", (markdown, expectedMessage) => {
  expect(() => listArticleImageSources(markdown)).toThrow(expectedMessage);
});

it.each([
  ['a.png ![Cost $& \\[1\\]](a.png "Title")', 'a.png ![Cost $& \\[1\\]](media:key.jpg "Title")'],
  ["![a] ![a](formation:4way/A)\n\n[a]: a.png", "![a](media:key.jpg) ![a](formation:4way/A)\n\n[a]: a.png"],
])("replaces only the image source in %j", (markdown, expected) => {
  expect(replaceArticleImageSources(markdown, new Map([["a.png", "key.jpg"]]))).toBe(expected);
});
