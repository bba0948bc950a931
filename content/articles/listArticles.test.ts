import { readdirSync } from "node:fs";
import { listFormationKeys } from "../formations/loadPool";
import { listArticles } from "./listArticles";

const ARTICLES = listArticles();
const IMAGE_EXPRESSION = /!\[[^\]]*\]\(([^)]*)\)/g;

test("lists every Markdown file", () => {
  const fileNames = readdirSync(__dirname).filter((name) => name.endsWith(".md"));
  expect(ARTICLES.map(({ fileName }) => fileName).sort()).toEqual(fileNames.sort());
});

test("Basics has at least 12 free articles", () => {
  expect(ARTICLES.filter(({ item }) => item.section === "basics" && item.free).length).toBeGreaterThanOrEqual(12);
});

describe.each(ARTICLES)("$fileName", ({ item, text }) => {
  test("has 400 to 800 words besides its images", () => {
    const words = text.replace(IMAGE_EXPRESSION, "").split(/\s+/);
    const wordCount = words.filter((word) => /\w/.test(word)).length;
    expect(wordCount).toBeGreaterThanOrEqual(400);
    expect(wordCount).toBeLessThanOrEqual(800);
  });

  test("is illustrated with formations of its discipline", () => {
    const validSources = listFormationKeys([item.discipline]).map((key) => `formation:${key}`);
    const sources = [...text.matchAll(IMAGE_EXPRESSION)].map(([, source]) => source);
    expect(sources).not.toEqual([]);
    expect(validSources).toEqual(expect.arrayContaining(sources));
  });

  test("has no HTML or entity, which the app would show as text", () => {
    expect(text).not.toMatch(/<[a-z/]|&#?\w+;/i);
  });
});
