import { dirname } from "node:path";
import { unescape } from "node:querystring";
import { ApplicationError } from "../../../errors";
import { MEBIBYTE } from "../../transcoding/assertSizeWithinLimit";
import { listArticleImageSources, replaceArticleImageSources } from "../articleImages";
import { readTextFile } from "../readTextFile";
import { resolveImportFile, type ImportPath } from "../resolveImportPath";
import type { ItemSource } from "./ItemSource";

export const MAX_ARTICLE_SIZE_BYTES = Math.floor(0.1 * MEBIBYTE);

export async function readArticleSource(rootDirectory: string, article: ImportPath): Promise<ItemSource> {
  const markdown = (await readTextFile(article.path, MAX_ARTICLE_SIZE_BYTES)).trimEnd();
  if (markdown === "") throw new ApplicationError("invalid_request", "the article is empty");
  const fileBySource = new Map<string, ImportPath>();
  for (const source of listArticleImageSources(markdown)) {
    fileBySource.set(source, await resolveImportFile(rootDirectory, dirname(article.name), unescape(source)));
  }

  return {
    files: [article, ...fileBySource.values()],
    createContent: async (mediaBatch) => {
      const mediaKeyBySource = new Map<string, string>();
      for (const [source, file] of fileBySource) {
        mediaKeyBySource.set(source, (await mediaBatch.addPicture(file)).mediaKey);
      }
      return { type: "article", body: replaceArticleImageSources(markdown, mediaKeyBySource) };
    },
  };
}
