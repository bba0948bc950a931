import type { Discipline } from "../../../api/types";
import { parseDiscipline } from "../../../core/disciplines";

export type ArticleImageSource =
  { kind: "media"; mediaKey: string } | { kind: "formation"; discipline: Discipline; code: string };

/** Returns undefined for every other source, so that an article never makes the app contact another host. */
export function parseImageSource(source: string): ArticleImageSource | undefined {
  const mediaKey = /^media:(\w[\w.-]*)$/.exec(source)?.[1];
  if (mediaKey) return { kind: "media", mediaKey };

  const [, disciplineText, code] = /^formation:(\w+)\/(\w+)$/.exec(source) ?? [];
  const discipline = parseDiscipline(disciplineText);
  return discipline && code ? { kind: "formation", discipline, code } : undefined;
}
