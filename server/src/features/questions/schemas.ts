import { z } from "zod";
import { createTextSchema } from "../../http/createTextSchema";
import { disciplineSchema, formationCodeSchema } from "../formations/schemas";

export const questionStatusSchema = z.enum(["sent", "answered", "closed"]).meta({ id: "QuestionStatus" });

export const questionSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    subject: z.string(),
    body: z.string(),
    photoKey: z.string().nullable().describe("`GET /media/{key}` returns its URL, to the question's owner only."),
    status: questionStatusSchema,
    itemId: z.string().nullable(),
    videoTimeSec: z.number().nullable(),
    discipline: z.union([disciplineSchema, z.null()]),
    formationCode: z.string().nullable(),
    createdAt: z.iso.datetime(),
    lastActivityAt: z.iso.datetime().describe("The time of the newest message."),
    lastCoachReplyAt: z.iso.datetime().nullable(),
    preview: z.string().describe("The start of the newest message, on one line."),
  })
  .meta({ id: "Question" });

export const replySchema = z
  .object({
    id: z.string(),
    questionId: z.string(),
    fromCoach: z.boolean(),
    body: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Reply" });

const clientIdSchema = z.guid().describe("A UUID from the client. A retry with the same id returns the stored record.");

export const questionInputSchema = z.object({
  id: clientIdSchema,
  subject: createTextSchema(3, 100),
  body: createTextSchema(10, 2000),
  photo: z
    .instanceof(Buffer, { error: "must be a file part with a filename" })
    .meta({ type: "string", format: "binary", description: "JPEG, PNG or WebP, up to 15 MB and 64 megapixels." })
    .optional(),
  itemId: z.string().min(1).max(500).optional(),
  videoTimeSec: z.coerce.number().min(0).max(86_400).optional(),
  discipline: disciplineSchema.optional(),
  formationCode: formationCodeSchema.optional(),
});

export const followUpInputSchema = z.object({ id: clientIdSchema, body: createTextSchema(1, 2000) });

/** A form that carries an `id` can be submitted twice without a second reply or email. */
export const coachReplyInputSchema = z.object({ id: clientIdSchema.optional(), body: createTextSchema(1, 10_000) });

export type QuestionStatus = z.infer<typeof questionStatusSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Reply = z.infer<typeof replySchema>;
export type QuestionInput = z.infer<typeof questionInputSchema>;
export type FollowUpInput = z.infer<typeof followUpInputSchema>;
export type CoachReplyInput = z.infer<typeof coachReplyInputSchema>;
