import { decode } from "html-entities";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Renderer } from "react-native-marked";
import { ArticleImage } from "./ArticleImage";
import { ArticleLink } from "./ArticleLink";
import { ArticleTable } from "./ArticleTable";
import { ArticleText, type TextFormat } from "./ArticleText";

/** The parser leaves entities such as `&amp;` in its text. `strict` decodes only those that end in a semicolon. */
function decodeEntities(children: ReactNode): ReactNode {
  return typeof children === "string" ? decode(children, { scope: "strict" }) : children;
}

/** Draws Markdown with the design system's components. The library defines the method names. */
export class ArticleRenderer extends Renderer {
  private renderSpan(children: ReactNode, format?: TextFormat): ReactNode {
    return (
      <ArticleText key={this.getKey()} format={format}>
        {children}
      </ArticleText>
    );
  }

  private renderBlock(children: ReactNode, className: string): ReactNode {
    return (
      <View key={this.getKey()} className={className}>
        {children}
      </View>
    );
  }

  override text = (children: ReactNode): ReactNode => this.renderSpan(decodeEntities(children));
  override escape = (text: string): ReactNode => text;
  override br = (): ReactNode => "\n";
  override html = (text: ReactNode): ReactNode => this.renderSpan(typeof text === "string" ? text.trimEnd() : text);
  override strong = (children: ReactNode): ReactNode => this.renderSpan(decodeEntities(children), { isBold: true });
  override em = (children: ReactNode): ReactNode => this.renderSpan(decodeEntities(children), { isItalic: true });
  override del = (children: ReactNode): ReactNode =>
    this.renderSpan(decodeEntities(children), { isStruckThrough: true });
  override codespan = (text: string): ReactNode => this.renderSpan(text, { color: "secondary", isBold: true });

  override paragraph = (children: ReactNode[]): ReactNode => this.renderBlock(children, "gap-4");
  override listItem = (children: ReactNode[]): ReactNode => this.renderBlock(children, "flex-1 gap-2");
  override hr = (): ReactNode => this.renderBlock(null, "my-2 h-px bg-border");
  override code = (text: string): ReactNode => this.renderBlock(this.renderSpan(text), "rounded-control bg-input p-3");
  override blockquote = (children: ReactNode[]): ReactNode =>
    this.renderBlock(children, "gap-3 border-l-[3px] border-accent py-1 pl-4");

  override heading = (children: ReactNode, _style?: unknown, depth = 1): ReactNode => (
    <ArticleText
      key={this.getKey()}
      role="heading"
      format={{ variant: depth <= 2 ? "heading" : "subheading" }}
      className="-mb-2 mt-2"
    >
      {decodeEntities(children)}
    </ArticleText>
  );

  override list = (isOrdered: boolean, items: ReactNode[], _list?: unknown, _text?: unknown, start = 1): ReactNode =>
    this.renderBlock(
      items.map((item, index) => (
        <View key={index} className="flex-row gap-1.5">
          <ArticleText format={{ color: "accent", isBold: true }} className="min-w-5">
            {isOrdered ? `${start + index}.` : "•"}
          </ArticleText>
          {item}
        </View>
      )),
      "gap-2",
    );

  override link = (children: ReactNode, href: string): ReactNode => (
    <ArticleLink key={this.getKey()} href={href}>
      {decodeEntities(children)}
    </ArticleLink>
  );

  override image = (source: string, caption = ""): ReactNode => (
    <ArticleImage key={this.getKey()} source={source} caption={caption} />
  );

  /** A tap on a picture enlarges it, so the link goes below the picture. */
  override linkImage = (href: string, source: string, caption?: string): ReactNode =>
    this.renderBlock([this.image(source, caption), this.link(href, href)], "gap-2");

  override table = (header: ReactNode[][], rows: ReactNode[][][]): ReactNode => (
    <ArticleTable key={this.getKey()} header={header} rows={rows} />
  );
}
