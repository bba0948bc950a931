import { Marked, type Tokens } from "marked";
import { isMediaKey } from "../../features/media/mediaFiles";
import { LABELS } from "../pages/labels";
import { renderTemplate } from "../pages/renderPage";

const SAFE_LINK_EXPRESSION = /^(https?:\/\/|mailto:)/i;

/** Never loads a foreign address. The server computes no geometry, so a formation is shown as a labelled reference. */
function renderImage({ href, text }: Tokens.Image): string {
  const mediaKey = href.replace(/^media:/, "");
  const [, discipline, code] = /^formation:(4way|8way)\/(\w+)$/.exec(href) ?? [];
  return renderTemplate("library/figure", {
    caption: text,
    mediaKey: isMediaKey(mediaKey) ? mediaKey : undefined,
    diagram: code && { code, description: LABELS.discipline[discipline as keyof typeof LABELS.discipline] },
  });
}

const MARKDOWN = new Marked({
  // Without these two tokenizers, HTML is ordinary text and is escaped.
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    image: renderImage,
    link({ href, tokens }) {
      // `false` selects marked's own renderer.
      return SAFE_LINK_EXPRESSION.test(href) ? false : this.parser.parseInline(tokens);
    },
  },
});

/** Returns an article's preview as HTML that is safe to insert unescaped. */
export function renderMarkdown(markdown: string): string {
  return MARKDOWN.parse(markdown, { async: false });
}
