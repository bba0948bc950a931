import type { ContentItem } from "../../../api/types";
import { createTestItem, createTestVideo } from "../../../testing/createTestItem";
import { selectFormationVideos } from "./selectFormationVideos";

const ITEMS = [
  createTestVideo({ id: "a", formationCodes: ["A"] }),
  createTestVideo({ id: "1", section: "blocks", formationCodes: ["1"] }),
  createTestVideo({ id: "13", section: "blocks", formationCodes: ["13"] }),
  createTestVideo({ id: "8way-a", discipline: "8way", formationCodes: ["A"] }),
  createTestItem({ id: "article-a", formationCodes: ["A"] }),
  createTestVideo({ id: "dive-13-a", section: "training", formationCodes: ["13", "A"] }),
  createTestVideo({ id: "dive-a-k", section: "training", formationCodes: ["A", "K"] }),
];
const listIds = (items: ContentItem[]) => items.map(({ id }) => id);

it("lists the discipline's videos in the order of the codes, then the dive of exactly those codes", () => {
  expect(listIds(selectFormationVideos(ITEMS, "4way", ["A", "13", "A"]).videos)).toEqual(["a", "13", "dive-13-a"]);
});

it("keeps apart the training dives that only contain a code", () => {
  expect(listIds(selectFormationVideos(ITEMS, "4way", ["A", "13"]).trainingDives)).toEqual(["dive-a-k"]);
});

it("finds nothing for an unknown code", () => {
  expect(selectFormationVideos(ITEMS, "4way", ["", "I"])).toMatchObject({ videos: [], trainingDives: [] });
});

it("names the codes that no listed video shows", () => {
  expect(selectFormationVideos(ITEMS, "4way", ["A", "K", "B"]).codesWithoutVideo).toEqual(["K", "B"]);
});
