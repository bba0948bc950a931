import { subDays } from "date-fns/subDays";
import type { ServerContext } from "../../src/composition/ServerContext";
import { createNewsItem, findNewsItem } from "../../src/features/news/queries";

const SAMPLE_NEWS = [
  {
    id: "sample-block-camp",
    ageDays: 1,
    title: "Places are open for the 4-way block camp",
    paragraphs: [
      "The next tunnel camp is three days of block technique, with a video debrief after every session.",
      "Come as a team or on your own. Tell us your slot and your class through Ask, and we will match you with flyers at your level.",
    ],
  },
  {
    id: "sample-downloads",
    ageDays: 6,
    title: "Take your videos to the dropzone",
    paragraphs: [
      "Download the videos for your draw at home and they play with no signal, frame by frame and at quarter speed.",
      "You will find them under Downloads, with the space that each one takes.",
    ],
  },
  {
    id: "sample-judge-mode",
    ageDays: 15,
    title: "Time your inters with Judge mode",
    paragraphs: [
      "In Judge mode the dive timer takes two taps for each block, so you can see how long the inter took as well as the build.",
    ],
  },
  {
    id: "sample-winter-training",
    ageDays: 34,
    title: "Five minutes a day: learn the pool before the season starts",
    paragraphs: [
      "Knowing the formations by letter and number leaves more of each dirt dive for angles and keys.",
      "Start with the randoms in Flash Cards, then add the blocks of your class.",
    ],
  },
];

/** Adds each sample that is missing. An existing one keeps its edits and its date. */
export function seedNews(context: ServerContext): void {
  for (const { id, ageDays, title, paragraphs } of SAMPLE_NEWS) {
    if (findNewsItem(context, id)) continue;
    const publishedAt = subDays(context.getCurrentTime(), ageDays).toISOString();
    createNewsItem(context, { title, body: paragraphs.join("\n\n"), publishedAt }, id);
  }
}
