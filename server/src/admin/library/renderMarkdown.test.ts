import fc from "fast-check";
import { expect, test } from "vitest";
import { renderMarkdown } from "./renderMarkdown";

test("renders Markdown", () => {
  expect(renderMarkdown("**Key** [rules](https://example.org)")).toBe(
    '<p><strong>Key</strong> <a href="https://example.org">rules</a></p>\n',
  );
});

test.each(["<script>x</script>", "a <kbd><img src=x onerror=y> b", "<!-- x -->"])(
  "shows the HTML %s as text",
  (html) => {
    expect(renderMarkdown(html)).toBe(`<p>${html.replaceAll("<", "&lt;").replaceAll(">", "&gt;")}</p>\n`);
  },
);

test.each(["javascript:x", "JAVASCRIPT:x", "&#106;avascript:x", "data:text/html,x", "/admin/sign-out"])(
  "drops a link to %s and keeps its text",
  (href) => expect(renderMarkdown(`[text](${href})`)).toBe("<p>text</p>\n"),
);

test("loads no picture from another site", () => {
  expect(renderMarkdown("![Exit](https://example.org/a.png)")).not.toContain("example.org");
});

test("shows a formation as a labelled reference", () => {
  expect(renderMarkdown("![Donut](formation:8way/J)")).toContain("<strong>J</strong>8-way");
});

test("turns no mix of Markdown and HTML into a foreign element, attribute or script link", () => {
  const fragments = [
    "<x-tag>",
    "<pre>",
    "<code>",
    '" onload="x',
    "![",
    "[",
    "]",
    "](",
    ")",
    "<",
    ">",
    "`",
    "```",
    "\\",
  ];
  const otherFragments = ["\n", " ", "|", "|-|\n", "# ", "javascript:x", "https://a.b", "formation:4way/A", "]: ", '"'];
  const texts = fc.array(fc.constantFrom(...fragments, ...otherFragments), { maxLength: 16 });
  const property = fc.property(texts, (parts) => {
    expect(renderMarkdown(parts.join(""))).not.toMatch(/<x-tag|<[^>]*" onload="|href="(?!https:)/);
  });
  fc.assert(property, { seed: 20270110, numRuns: 3000 });
});
