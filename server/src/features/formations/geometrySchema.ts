import { z } from "zod";

const slotSchema = z.int().min(0).max(7).describe("An index into the discipline's slots.");
const sideSchema = z.enum(["left", "right"]);
const keyframesSchema = z.array(z.number()).min(2).max(101);

const poseSchema = z
  .object({ x: z.number(), y: z.number(), heading: z.number() })
  .describe("Centimetres, x right and y down; heading in degrees clockwise from up.");

const gripSchema = z
  .object({
    slot: slotSchema,
    hand: sideSchema,
    targetSlot: slotSchema,
    side: sideSchema,
    part: z.enum(["wrist", "arm", "leg"]).describe("A wrist grip occupies the hands of both flyers."),
  })
  .meta({ id: "FormationGrip" });

const shapeSchema = z
  .object({
    name: z.string().min(1),
    poses: z.array(poseSchema).min(4).max(8).describe("One per slot."),
    grips: z.array(gripSchema).max(16),
    keySlots: z.array(slotSchema).max(8),
  })
  .meta({ id: "FormationShape" });

const subgroupSchema = z
  .object({
    slots: z.array(slotSchema).min(1).max(8),
    printedDegrees: z.number().nullable().describe("The turn on the official card; null where none is printed."),
    x: keyframesSchema,
    y: keyframesSchema,
    turn: keyframesSchema,
    height: keyframesSchema,
  })
  .describe("The centre, clockwise turn and height of a subgroup at evenly spaced keyframes of the inter.")
  .meta({ id: "FormationSubgroup" });

const techniqueSchema = z
  .object({
    rotation: z.number().describe("Degrees clockwise by which this technique rotates the second shape."),
    subgroups: z.array(subgroupSchema).min(1).max(8),
  })
  .meta({ id: "FormationTechnique" });

const blockSchema = z.object({
  second: shapeSchema,
  heldGrips: z.array(gripSchema).max(16).describe("The grips that stay closed through the inter."),
  nextSlots: z.array(slotSchema).min(4).max(8).describe("After the block, slot i continues as slot nextSlots[i]."),
  onLevel: techniqueSchema,
  vertical: techniqueSchema.optional(),
});

/** The server stores geometry and never computes it. `docs/formations.md` defines the model. */
export const formationGeometrySchema = z
  .object({ first: shapeSchema, block: blockSchema.optional() })
  .meta({ id: "FormationGeometry" });
