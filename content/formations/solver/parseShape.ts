import { getElement } from "../../../src/core/formations/getElement";
import { getSlot, getSlots } from "../../../src/core/formations/slots";
import type { Discipline, Grip, Shape, Side } from "../../../src/core/formations/types";
import type { ShapeSource } from "../source";

const GRIP_PATTERN = /^([A-Z]+) (left|right) > ([A-Z]+) (left|right) (wrist|arm|leg)$/;

export function parseSlot(letters: string, discipline: Discipline): number {
  const slot = getSlots(discipline).findIndex((candidate) => candidate.letters === letters);
  if (slot === -1) throw new Error(`"${letters}" is not a ${discipline} slot`);
  return slot;
}

function parseGrip(text: string, discipline: Discipline): Grip {
  const match = GRIP_PATTERN.exec(text);
  if (!match) throw new Error(`grip must look like "IC left > OC right leg"; received "${text}"`);
  const slot = parseSlot(getElement(match, 1), discipline);
  const targetSlot = parseSlot(getElement(match, 3), discipline);
  if (slot === targetSlot) throw new Error(`grip must join two different slots; received "${text}"`);
  return { slot, hand: match[2] as Side, targetSlot, side: match[4] as Side, part: match[5] as Grip["part"] };
}

export function formatGrip({ slot, hand, targetSlot, side, part }: Grip, discipline: Discipline): string {
  return `${getSlot(discipline, slot).letters} ${hand} > ${getSlot(discipline, targetSlot).letters} ${side} ${part}`;
}

/** The shape with its rough poses as written. */
export function parseShape(source: ShapeSource<string>, discipline: Discipline): Shape {
  const poses = getSlots(discipline).map(({ letters }) => {
    const pose = source.poses[letters];
    if (!pose) throw new Error(`poses of "${source.name}" must include slot ${letters}`);
    return { x: pose[0], y: pose[1], heading: pose[2] };
  });
  if (source.grips.length === 0) throw new Error(`grips of "${source.name}" must not be empty`);
  return {
    name: source.name,
    poses,
    grips: source.grips.map((grip) => parseGrip(grip, discipline)),
    keySlots: source.keys.map((letters) => parseSlot(letters, discipline)),
  };
}
