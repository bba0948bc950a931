import { z } from "zod";
import { createTextSchema } from "../../http/createTextSchema";

export const newsItemSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    body: z.string().describe("Plain text."),
    publishedAt: z.iso.datetime(),
  })
  .meta({ id: "NewsItem" });

export const newsInputSchema = z.object({
  title: createTextSchema(1, 120),
  body: createTextSchema(1, 10_000),
  /** A future time schedules the item. When omitted, a new item is published now and an edited one keeps its time. */
  publishedAt: z.iso
    .datetime({ offset: true })
    .transform((time) => new Date(time).toISOString())
    .optional(),
});

export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsInput = z.infer<typeof newsInputSchema>;
