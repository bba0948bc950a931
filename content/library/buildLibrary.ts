import { copyFile, mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { unparse } from "papaparse";
import { listArticles } from "../articles/listArticles";
import { loadCachedDivePool } from "../cache/loadCachedDivePool";
import { listContinuityPlans } from "../plans/listContinuityPlans";
import { listVideos, selectVideos } from "../videos/listVideos";
import { renderVideos, type RenderOptions } from "../videos/renderVideos";
import type { LibraryItem } from "./LibraryItem";

export interface BuildOptions extends RenderOptions {
  outputDirectory: string;
  /** Every video is built when this is undefined. */
  videoIds?: readonly string[];
}

export interface BuildSummary {
  formationCount: number;
  documentCount: number;
  videoCount: number;
}

function formatItemsCsv(files: readonly { item: LibraryItem; fileName: string }[]): string {
  return unparse(
    files.map(({ item: { id, formationCodes, tags, free, ...fields }, fileName }) => ({
      id,
      file: fileName,
      ...fields,
      formations: formationCodes.join(" "),
      tags: tags.join(", "),
      free: free ? "yes" : "no",
    })),
  );
}

/** Writes the starter library as an import directory. `items.csv` is written last and lists only finished files. */
export async function buildLibrary({ outputDirectory, videoIds, ...options }: BuildOptions): Promise<BuildSummary> {
  const divePool = await loadCachedDivePool(options.cacheDirectory);
  const allVideos = listVideos(divePool);
  const videos = videoIds ? selectVideos(allVideos, videoIds) : allVideos;
  const documents = [...listContinuityPlans(divePool.formations), ...listArticles()];
  const getOutputPath = (fileName: string): string => path.join(outputDirectory, fileName);

  await mkdir(outputDirectory, { recursive: true });
  const videoFiles = await renderVideos(videos, options);
  for (const { fileName, cachedPath } of videoFiles) await copyFile(cachedPath, getOutputPath(fileName));
  for (const { fileName, text } of documents) await writeFile(getOutputPath(fileName), text);
  await writeFile(getOutputPath("formations.json"), JSON.stringify(divePool));
  await writeFile(getOutputPath("items.csv"), formatItemsCsv([...documents, ...videoFiles]));
  return { formationCount: divePool.formations.length, documentCount: documents.length, videoCount: videos.length };
}
