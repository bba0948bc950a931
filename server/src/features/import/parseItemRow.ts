import { createHash } from "node:crypto";
import { posix } from "node:path";
import { z } from "zod";
import { ApplicationError } from "../../errors";
import { contentItemSchema, type ContentItem } from "../catalogue/schemas";
import { formationCodeSchema } from "../formations/schemas";
import type { CsvColumns } from "./parseCsvTable";
import { splitList } from "./splitList";

export const ITEM_COLUMNS: CsvColumns = {
  required: ["file", "title", "discipline", "section"],
  optional: ["id", "level", "formations", "tags", "free"],
};

export type ItemMetadata = Pick<
  ContentItem,
  "title" | "discipline" | "section" | "level" | "formationCodes" | "tags" | "free"
>;

export interface ItemRow {
  itemId: string;
  file: string;
  metadata: ItemMetadata;
}

/** Maps each value to its spellings, compared in lower case without separators. The first is the usual one. */
function createChoiceSchema<Value>(choices: [value: Value, spellings: string[]][]): z.ZodType<Value, string> {
  return z.string().transform((text, refinement) => {
    const spelling = text
      .normalize("NFKC")
      .toLowerCase()
      .replace(/(?<=\w)[\s\p{Pd}_.]+/gu, "");
    const choice = choices.find(([, spellings]) => spellings.includes(spelling));
    if (choice) return choice[0];
    const expected = choices.map(([, spellings]) => spellings[0]).join(", ");
    refinement.addIssue(`must be one of ${expected}; received "${text}"`);
    return z.NEVER;
  });
}

/** A slash is no separator, so a cell that a spreadsheet turned into a date is refused instead of misread. */
const formationCodesSchema = z.string().transform((text, refinement) => {
  const codes = splitList(text.toUpperCase().replace(/\b0(?=\d)|\.0+$/g, ""), /[\s,;|\p{Pd}]/u);
  const invalidCode = codes.find((code) => !formationCodeSchema.safeParse(code).success);
  if (invalidCode === undefined) return codes;
  refinement.addIssue(`"${invalidCode}" is not a formation code (A to Q without I, or 1 to 22); received "${text}"`);
  return z.NEVER;
});

const requiredTextSchema = z.string().min(1, { error: "must not be empty", abort: true });

const rowSchema = z.object({
  // A spreadsheet may save the id 7 as 007 or 7.0, which must not create a second item.
  id: z.string().transform((text) => text.replace(/^0*(\d{1,20})(\.0+)?$/, "$1")),
  file: requiredTextSchema,
  title: requiredTextSchema.pipe(contentItemSchema.shape.title),
  discipline: createChoiceSchema<ContentItem["discipline"]>([
    ["4way", ["4way", "4", "fourway", "fs4"]],
    ["8way", ["8way", "8", "eightway", "fs8"]],
  ]),
  section: createChoiceSchema<ContentItem["section"]>([
    ["basics", ["basics", "basic"]],
    ["blocks", ["blocks", "block"]],
    ["randoms", ["randoms", "random"]],
    ["exits", ["exits", "exit"]],
    ["training", ["training", "trainingvideos"]],
  ]),
  level: createChoiceSchema<ContentItem["level"]>([
    ["beginner", ["beginner", "beginners"]],
    ["advanced", ["advanced"]],
    ["all", ["all", "alllevels", ""]],
  ]),
  formations: formationCodesSchema,
  tags: z
    .string()
    .transform((text) => splitList(text, /[,;|]/))
    .pipe(contentItemSchema.shape.tags),
  // Excel writes a boolean in its display language.
  free: createChoiceSchema([
    [true, ["yes", "y", "true", "1", "x", "wahr", "vrai", "verdadero", "vero", "waar"]],
    [false, ["no", "n", "false", "0", "", "falsch", "faux", "falso", "onwaar"]],
  ]),
});

/** An item id appears in URLs and file names, so any identity that is unsafe there is replaced by its hash. */
function createItemId(id: string, file: string): string {
  if (/^[a-z0-9][\w-]{0,99}$/i.test(id)) return id;
  const identity = id === "" ? `file:${file}` : `id:${id}`;
  return createHash("sha256").update(identity).digest("hex").slice(0, 24);
}

/** Validates the cells of one `items.csv` row. The error names every invalid column. */
export function parseItemRow(cells: Record<string, string>): ItemRow {
  const result = rowSchema.safeParse(cells);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new ApplicationError("invalid_request", problems.join("; "));
  }
  const { id, file: typedFile, formations, ...metadata } = result.data;
  const file = posix.normalize(typedFile.replaceAll("\\", "/")).replace(/(?<=.)\/$/, "");
  return { itemId: createItemId(id, file), file, metadata: { ...metadata, formationCodes: formations } };
}
