import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../../src/composition/ServerContext";
import { storeClipFile } from "./sampleClips";
import type { SampleItem } from "./sampleItem";

/** Each article's text is `articles/<id>.md`. */
const ARTICLES: Omit<SampleItem, "type" | "createContent">[] = [
  {
    id: "4way-slots",
    title: "The four slots",
    discipline: "4way",
    section: "basics",
    level: "beginner",
    free: true,
    tags: ["Slots", "Keys"],
    formationCodes: [],
  },
  {
    id: "4way-first-donut",
    title: "Building your first Donut",
    discipline: "4way",
    section: "basics",
    level: "beginner",
    free: true,
    tags: ["Body flight"],
    formationCodes: ["J"],
  },
  {
    id: "4way-open-donuts",
    title: "Donuts in an Open dive",
    discipline: "4way",
    section: "training",
    level: "advanced",
    free: false,
    tags: ["Engineering"],
    formationCodes: ["2", "J"],
  },
  {
    id: "4way-slot-switchers",
    title: "Remembering slot switchers",
    discipline: "4way",
    section: "blocks",
    level: "advanced",
    free: false,
    tags: ["Memory", "Slots"],
    formationCodes: ["3", "5", "10", "12", "16", "17"],
  },
  {
    id: "8way-slots",
    title: "From 4-way to 8-way",
    discipline: "8way",
    section: "basics",
    level: "beginner",
    free: true,
    tags: ["Slots"],
    formationCodes: [],
  },
  {
    id: "8way-donuts",
    title: "The five Donut blocks",
    discipline: "8way",
    section: "blocks",
    level: "advanced",
    free: false,
    tags: ["Inters"],
    formationCodes: ["1", "3", "10", "11", "18"],
  },
];

const CLIP_IMAGE_EXPRESSION = /\.\.\/\.\.\/clips\/([\w.-]+)/g;

/** Returns the article's Markdown, with each image from the clips directory stored as media. */
async function createBody(context: ServerContext, articleId: string): Promise<string> {
  let body = await readFile(join(import.meta.dirname, "articles", `${articleId}.md`), "utf8");
  for (const [source, fileName = ""] of body.matchAll(CLIP_IMAGE_EXPRESSION)) {
    body = body.replace(source, `media:${(await storeClipFile(context, fileName)).mediaKey}`);
  }
  return body;
}

export const SAMPLE_ARTICLES: SampleItem[] = ARTICLES.map((article) => ({
  ...article,
  type: "article",
  createContent: async (context) => ({ body: await createBody(context, article.id) }),
}));
