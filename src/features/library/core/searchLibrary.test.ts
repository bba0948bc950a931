import fc from "fast-check";
import type { ContentItem } from "../../../api/types";
import { createTestFormation } from "../../../testing/createTestFormation";
import { createTestItem, createTestVideo } from "../../../testing/createTestItem";
import { createLibraryIndex } from "./createLibraryIndex";
import { SECTIONS } from "./itemLabels";
import { DEFAULT_FILTERS, type LibraryFilters } from "./libraryFilters";
import { searchLibrary } from "./searchLibrary";

const FORMATIONS = [
  createTestFormation("B", "Stairstep Diamond"),
  createTestFormation("J", "Donut"),
  createTestFormation("J", "Springbok", "8way"),
  createTestFormation("1", "Molar"),
  createTestFormation("13", "Offset – Spinner"),
  createTestFormation("21", "Zig Zag – Marquis"),
];

const ITEMS = [
  createTestItem({ id: "plan", title: "Planning a 4-way season", tags: ["Équipe"], level: "beginner" }),
  createTestItem({ id: "notes", title: "Notes on block 21" }),
  createTestVideo({ id: "b", title: "B", formationCodes: ["B"] }),
  createTestVideo({ id: "j", title: "J · Donut", formationCodes: ["J"] }),
  createTestVideo({ id: "1", section: "blocks", title: "1 · Molar", formationCodes: ["1"] }),
  createTestVideo({ id: "13", section: "blocks", title: "13", formationCodes: ["13"], level: "advanced" }),
  createTestVideo({ id: "dive", section: "training", title: "Dive 1", formationCodes: ["21", "J"], level: "advanced" }),
  createTestVideo({ id: "8j", discipline: "8way", title: "J", formationCodes: ["J"] }),
];

function findIds(filters: Partial<LibraryFilters>, items: ContentItem[] = ITEMS) {
  const index = createLibraryIndex({ items, formations: FORMATIONS }, "4way");
  return searchLibrary(index, { ...DEFAULT_FILTERS, ...filters }).map(({ id }) => id);
}

test.each([
  ["ignores case and surrounding spaces", "  SEASON ", ["plan"]],
  ["ignores the accents of a tag", "equipe", ["plan"]],
  ["ignores the accents of the query", "mólar", ["1"]],
  ["matches a formation's name", "spinner", ["13"]],
  ["matches a name typed without its space", "zigzag", ["dive"]],
  ["ignores the other discipline's name for a code", "springbok", []],
  ["matches only block 1 for 1", "1", ["1"]],
  ["does not read the word a as random A", "a", []],
  ["does not read 4-way as block 4", "4", []],
  ["reads 4 way as 4-way", "4 way", ["plan"]],
  ["finds a block number in a title without codes", "21", ["notes", "dive"]],
  ["matches a code with its kind", "block 13", ["13"]],
  ["matches a dive by its codes", "j-21", ["dive"]],
  ["keeps a name whose last word has one letter so far", "stairstep d", ["b"]],
  ["treats a regular expression as text", "d.*t(", []],
])("%s", (_, query, expected) => {
  expect(findIds({ query })).toEqual(expected);
});

test("lists title matches first", () => {
  const article = createTestItem({ id: "article", tags: ["donut"] });
  expect(findIds({ query: "donut" }, [...ITEMS, article])).toEqual(["j", "article", "dive"]);
});

test("lists only advanced items for the advanced filter", () => {
  expect(findIds({ query: "donut", level: "advanced" })).toEqual(["dive"]);
});

test("filters by any of an item's formation codes", () => {
  expect(findIds({ formationCode: "J" })).toEqual(["j", "dive"]);
});

describe("for generated items", () => {
  const word = fc.stringMatching(/^[a-z]{2,8}$/);
  const facets = {
    section: fc.constantFrom(...SECTIONS),
    type: fc.constantFrom("video", "article"),
    level: fc.constantFrom("beginner", "advanced", "all"),
    formationCode: fc.constantFrom("1", "13", "J"),
  };
  const items = fc
    .array(fc.record({ ...facets, title: fc.array(word, { minLength: 1 }).map((words) => words.join(" ")) }))
    .map((records) => records.map((record, index) => createTestItem({ ...record, id: String(index) })));

  test("chips and section select exactly the items that have their values", () => {
    fc.assert(
      fc.property(items, fc.record(facets, { requiredKeys: [] }), (library, filters) => {
        const expected = library.filter((item) =>
          Object.entries(filters).every(([name, value]) => item[name as keyof ContentItem] === value),
        );
        expect(findIds(filters, library).sort()).toEqual(expected.map(({ id }) => id).sort());
      }),
      { seed: 1 },
    );
  });

  test("an item is found at every keystroke of its title, from the second", () => {
    fc.assert(
      fc.property(items, fc.nat(40), (library, extraLength) => {
        for (const { id, title } of library) {
          expect(findIds({ query: title.slice(0, 2 + extraLength).toUpperCase() }, library)).toContain(id);
        }
      }),
      { seed: 1 },
    );
  });

  test("any title is found by itself", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        const title = `title ${text}`;
        expect(findIds({ query: title }, [createTestItem({ id: "only", title })])).toEqual(["only"]);
      }),
      { seed: 1 },
    );
  });

  test("the order of results does not depend on the order of the cache", () => {
    fc.assert(
      fc.property(items, (library) => {
        expect(findIds({}, [...library].reverse())).toEqual(findIds({}, library));
      }),
      { seed: 1 },
    );
  });
});
