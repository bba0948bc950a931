import { readFileSync } from "node:fs";
import path from "node:path";
import type { LibraryDocument, LibraryItem } from "../library/LibraryItem";

/** The text is `<id>.md`, and the id starts with the discipline. The default is a beginner's article in Basics. */
type ArticleSource = Pick<LibraryItem, "id" | "title" | "tags"> &
  Partial<Pick<LibraryItem, "section" | "level" | "formationCodes">>;

const ARTICLES: ArticleSource[] = [
  { id: "4way-getting-started", title: "Getting started in 4-way", tags: ["Learning 4-way"] },
  { id: "4way-slots", title: "The four slots", tags: ["Learning 4-way", "Slots", "Pieces"] },
  { id: "4way-reading-the-pool", title: "Reading the dive pool", tags: ["Learning 4-way", "Grips", "Inters"] },
  {
    id: "4way-first-donut",
    title: "Building your first Donut",
    tags: ["Body flight", "Drills"],
    formationCodes: ["J"],
  },
  { id: "4way-body-flight", title: "Body flight for 4-way", tags: ["Body flight", "Fall rate", "Turns"] },
  { id: "4way-forming-a-team", title: "Forming a team", tags: ["Team", "Goals"] },
  { id: "4way-planning-a-season", title: "Planning a season", tags: ["Team", "Training plan", "Tunnel"], level: "all" },
  { id: "4way-performance", title: "Memory, pace and nerves", tags: ["Performance", "Visualization"], level: "all" },
  { id: "4way-scoring", title: "How a round is scored", tags: ["Rules", "Scoring", "Busts", "Judging"], level: "all" },
  { id: "4way-classes", title: "Choosing a class", tags: ["Rules", "Classes", "Draw"], level: "all" },
  { id: "4way-debriefing", title: "Debriefing a dive", tags: ["Performance", "Debrief"], level: "all" },
  {
    id: "4way-open-donuts",
    title: "Donuts in an Open dive",
    tags: ["Engineering"],
    section: "training",
    level: "advanced",
    formationCodes: ["2", "J"],
  },
  { id: "8way-slots", title: "From 4-way to 8-way", tags: ["Starting 8-way", "Slots", "Team"] },
  { id: "8way-reading-the-pool", title: "Reading the 8-way pool", tags: ["Starting 8-way", "Grips", "Inters"] },
  { id: "8way-competition", title: "8-way rules and classes", tags: ["Rules", "Scoring", "Classes"], level: "all" },
  {
    id: "8way-donuts",
    title: "The five Donut blocks",
    tags: ["Inters", "Drills"],
    section: "training",
    level: "advanced",
    formationCodes: ["1", "3", "10", "11", "18"],
  },
];

/** Articles in Basics are free. */
export function listArticles(): LibraryDocument[] {
  return ARTICLES.map(({ section = "basics", level = "beginner", formationCodes = [], ...fields }) => {
    const fileName = `${fields.id}.md`;
    const discipline = fields.id.startsWith("8way") ? "8way" : "4way";
    return {
      item: { ...fields, discipline, section, level, formationCodes, free: section === "basics" },
      fileName,
      text: readFileSync(path.join(__dirname, fileName), "utf8"),
    };
  });
}
