import type { Formation } from "../../src/api/types";
import { SLOTS } from "../../src/core/formations/slots";
import type { DivePool } from "../formations/buildDivePool";
import { getBlockLevel, getClassLevel } from "../library/levels";
import type { LibraryItem } from "../library/LibraryItem";
import { listBlockTechniques, TECHNIQUE_LABELS, type BlockTechnique } from "../library/listBlockTechniques";
import { listShapeNames } from "../library/listShapeNames";
import { FREE_VIDEO_IDS } from "./featuredVideos";
import { listTrainingDives, type TrainingDive } from "./listTrainingDives";
import type { SceneSource } from "./scenes/createScene";

export interface LibraryVideo {
  item: LibraryItem;
  source: SceneSource;
}

function createItem(formations: Formation[], fields: Omit<LibraryItem, "formationCodes" | "free">): LibraryItem {
  return {
    ...fields,
    formationCodes: formations.map(({ code }) => code),
    tags: ["Animation", ...fields.tags, ...listShapeNames(formations)],
    free: FREE_VIDEO_IDS.includes(fields.id),
  };
}

/** The whole team's video, and for a 4-way block on level one more per slot. */
function listBlockVideos(block: BlockTechnique): LibraryVideo[] {
  const { id, formation, technique } = block;
  const item = createItem([formation], {
    id,
    title: `${formation.code} · ${formation.name}${technique === "vertical" ? ", vertical" : ""}`,
    discipline: formation.discipline,
    section: "blocks",
    level: getBlockLevel(formation, technique),
    tags: [TECHNIQUE_LABELS[technique]],
  });
  const slots = formation.discipline === "4way" && technique === "onLevel" ? SLOTS["4way"] : [];
  const slotVideos = slots.map(({ name }, slot): LibraryVideo => ({
    item: createItem([formation], {
      ...item,
      id: `${id}-${name.toLowerCase().replace(" ", "-")}`,
      title: `${item.title}, as ${name}`,
      tags: [TECHNIQUE_LABELS[technique], name],
    }),
    source: { kind: "slot", block, slot },
  }));
  return [{ item, source: { kind: "block", block } }, ...slotVideos];
}

function createRandomVideo(formation: Formation): LibraryVideo {
  const { discipline, code, name } = formation;
  const id = `${discipline}-random-${code.toLowerCase()}`;
  const title = `${code} · ${name}`;
  const item = createItem([formation], { id, title, discipline, section: "randoms", level: "all", tags: [] });
  return { item, source: { kind: "random", formation } };
}

function createDiveVideo({ competitionClass, diveNumber, formations }: TrainingDive): LibraryVideo {
  const { discipline, name: className } = competitionClass;
  const diveName = `${className.length === 1 ? `Class ${className}` : className} dive ${diveNumber}`;
  const item = createItem(formations, {
    id: `${discipline}-dive-${competitionClass.id}-${diveNumber}`,
    title: `${diveName}: ${formations.map(({ code }) => code).join("-")}`,
    discipline,
    section: "training",
    level: getClassLevel(competitionClass),
    tags: [],
  });
  return { item, source: { kind: "dive", formations } };
}

export function listVideos(divePool: DivePool): LibraryVideo[] {
  return [
    ...listBlockTechniques(divePool.formations).flatMap(listBlockVideos),
    ...divePool.formations.filter(({ kind }) => kind === "random").map(createRandomVideo),
    ...listTrainingDives(divePool).map(createDiveVideo),
  ];
}

export function selectVideos(videos: readonly LibraryVideo[], videoIds: readonly string[]): LibraryVideo[] {
  const unknownId = videoIds.find((id) => !videos.some(({ item }) => item.id === id));
  if (unknownId !== undefined) throw new Error(`No video has the id "${unknownId}"; ids look like 4way-block-21`);
  return videos.filter(({ item }) => videoIds.includes(item.id));
}
