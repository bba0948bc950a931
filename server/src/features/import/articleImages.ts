import { marked, type Token, type Tokens } from "marked";
import { ApplicationError } from "../../errors";
import { disciplineSchema, formationCodeSchema } from "../formations/schemas";

function createArticleError(message: string): ApplicationError {
  return new ApplicationError("invalid_request", message);
}

/** Refuses what its author meant as an image but the app would not show as one. */
function assertNoMalformedImage(token: Token): void {
  if (token.type === "html" && /<img\b/i.test(token.raw)) {
    throw createArticleError("HTML images are not supported; write ![description](picture.jpg)");
  }
  const malformedImage = token.type === "text" && !token.tokens && /!\[[^[\]]*\]\(.*/.exec(token.raw);
  if (malformedImage) {
    const example = "![description](<my picture.jpg>)";
    throw createArticleError(`"${malformedImage[0]}" is not a valid image; write a name with spaces as ${example}`);
  }
}

function listImageTokens(markdown: string): Tokens.Image[] {
  const images: Tokens.Image[] = [];
  marked.walkTokens(marked.lexer(markdown), (token) => {
    assertNoMalformedImage(token);
    if (token.type === "image") images.push(token as Tokens.Image);
  });
  return images;
}

function assertValidFormationSource(source: string): void {
  const [, discipline, code] = /^formation:([^/]*)\/(.*)$/.exec(source) ?? [];
  if (disciplineSchema.safeParse(discipline).success && formationCodeSchema.safeParse(code).success) return;
  throw createArticleError(`the image "${source}" must name a discipline and a code, as in formation:4way/A`);
}

/**
 * Lists the distinct image sources that need a picture: relative paths and `media:<key>`. A `formation:` source is
 * drawn by the app. Any other URL throws, because an article must work offline and contact no third party.
 */
export function listArticleImageSources(markdown: string): string[] {
  const sources = [...new Set(listImageTokens(markdown).map(({ href }) => href))];
  return sources.filter((source) => {
    if (source.startsWith("formation:")) {
      assertValidFormationSource(source);
      return false;
    }
    if (/^(\/\/|(?!media:)[a-z][a-z\d+.-]*:)/i.test(source)) {
      throw createArticleError(`the image "${source.slice(0, 100)}" is a URL; use a picture file instead`);
    }
    return true;
  });
}

function formatImage({ text, title }: Tokens.Image, mediaKey: string): string {
  const quotedTitle = title ? ` "${title.replace(/["\\]/g, "\\$&")}"` : "";
  return `![${text.replace(/[[\]]/g, "\\$&")}](media:${mediaKey}${quotedTitle})`;
}

/** Points each image whose source is in `mediaKeyBySource` at `media:<key>`, and leaves all other text as written. */
export function replaceArticleImageSources(markdown: string, mediaKeyBySource: ReadonlyMap<string, string>): string {
  if (mediaKeyBySource.size === 0) return markdown;
  const replacementByRaw = new Map(
    listImageTokens(markdown).map((image) => {
      const mediaKey = mediaKeyBySource.get(image.href);
      return [image.raw, mediaKey === undefined ? image.raw : formatImage(image, mediaKey)];
    }),
  );
  if (replacementByRaw.size === 0) return markdown;
  // Longest first, because the reference `![a]` is a prefix of `![a](b.png)`.
  const alternatives = [...replacementByRaw.keys()]
    .sort((left, right) => right.length - left.length)
    .map((raw) => raw.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"));
  const body = markdown.replace(new RegExp(alternatives.join("|"), "g"), (raw) => replacementByRaw.get(raw) ?? raw);

  const unreplacedImage = listImageTokens(body).find(({ href }) => mediaKeyBySource.has(href));
  if (unreplacedImage) throw createArticleError(`write the image "${unreplacedImage.href}" on one line, without "|"`);
  return body;
}
