import type { ContinuityPlan } from "../../src/features/catalogue/bodySchemas";
import type { SampleItem } from "./sampleItem";

type Row = ContinuityPlan["slots"][number]["rows"][number];

function createSteps(
  formationCode: string,
  technique: "on_level" | "vertical",
  captions: string[],
): ContinuityPlan["steps"] {
  return captions.map((caption, index) => ({
    caption,
    pictureKey: null,
    diagram: { formationCode, technique, progress: index / (captions.length - 1) },
  }));
}

/** In slot order: Point, Outside Center, Inside Center, Tail. */
const PIECE_PARTNERS = ["Outside Center", "Point", "Tail", "Inside Center"];
const INSIDE_CENTER_INDEX = 2;

/** The plan of a 4-way block in which each piece turns 360°; `getCrossing` describes the middle step for a piece. */
function createPieceSlots(getCrossing: (isFrontPiece: boolean) => string): ContinuityPlan["slots"] {
  return PIECE_PARTNERS.map((partner, slotIndex) => {
    const key = slotIndex === INSIDE_CENTER_INDEX ? "Give the key" : "Watch Inside Center";
    const rows: Row[] = [
      { grips: "Show every grip", partner, turn: "Stopped, on level", key },
      { grips: `Stay linked to ${partner}`, partner, turn: getCrossing(slotIndex < INSIDE_CENTER_INDEX), key: "" },
      { grips: "Close on the other piece", partner, turn: "Stop at 360°", key },
    ];
    return { slotIndex, rows };
  });
}

const SOLO_TURN_ROWS: Row[] = [
  { grips: "Leg of the flyer ahead", partner: "Solo", turn: "Stopped, on level", key: "Look across the ring" },
  { grips: "None", partner: "Solo", turn: "270°, turning in place", key: "" },
  { grips: "Leg of the flyer who was behind you", partner: "Solo", turn: "Stop at 540°", key: "Look across the ring" },
];

export const SAMPLE_CONTINUITY_PLANS: SampleItem[] = [
  {
    id: "4way-block-6-plan",
    type: "continuity_plan",
    title: "6 · Stardian – Stardian, on level",
    discipline: "4way",
    section: "basics",
    level: "beginner",
    free: true,
    tags: ["On level"],
    formationCodes: ["6"],
    createContent: () => ({
      continuityPlan: {
        steps: createSteps("6", "on_level", ["First Stardian", "Half-way", "Second Stardian"]),
        slots: createPieceSlots(() => "180°, level with the other piece"),
      },
    }),
  },
  {
    id: "4way-block-21-vertical-plan",
    type: "continuity_plan",
    title: "21 · Zig Zag – Marquis, vertical",
    discipline: "4way",
    section: "basics",
    level: "advanced",
    free: true,
    tags: ["Vertical"],
    formationCodes: ["21"],
    createContent: () => ({
      continuityPlan: {
        steps: createSteps("21", "vertical", ["Zig Zag", "The pieces cross", "Marquis"]),
        slots: createPieceSlots((isFrontPiece) => `180°, crossing ${isFrontPiece ? "over" : "under"} the other piece`),
      },
    }),
  },
  {
    id: "8way-block-10-plan",
    type: "continuity_plan",
    title: "10 · Donut – Donut",
    discipline: "8way",
    section: "basics",
    level: "beginner",
    free: true,
    tags: ["On level"],
    formationCodes: ["10"],
    createContent: () => ({
      continuityPlan: {
        steps: createSteps("10", "on_level", ["First Donut", "Half-way", "Second Donut, the other way round"]),
        slots: Array.from({ length: 8 }, (_, slotIndex) => ({ slotIndex, rows: SOLO_TURN_ROWS })),
      },
    }),
  },
];
