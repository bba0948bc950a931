import { MAX_DRAW_NAME_LENGTH, type Draw } from "./Draw";

export interface DrawHistory {
  /** Newest first. */
  draws: Draw[];
  /** The round that Home shows. */
  selection?: { drawId: string; roundIndex: number };
}

export interface DrawRound {
  draw: Draw;
  roundIndex: number;
}

/** Returns the selected round, or the first round of the newest draw when the selected draw has been deleted. */
export function getCurrentRound({ draws, selection }: DrawHistory): DrawRound | undefined {
  const selectedDraw = draws.find(({ id }) => id === selection?.drawId);
  if (selectedDraw && selection) return { draw: selectedDraw, roundIndex: selection.roundIndex };
  return draws[0] && { draw: draws[0], roundIndex: 0 };
}

export function getNextRound({ draw, roundIndex }: DrawRound): DrawRound | undefined {
  return roundIndex + 1 < draw.rounds.length ? { draw, roundIndex: roundIndex + 1 } : undefined;
}

function createUniqueName(name: string, draws: Draw[]): string {
  const usedNames = new Set(draws.map((draw) => draw.name));
  let uniqueName = name;
  for (let suffix = 2; usedNames.has(uniqueName); suffix += 1) {
    const suffixText = ` (${suffix})`;
    uniqueName =
      [...name]
        .slice(0, MAX_DRAW_NAME_LENGTH - suffixText.length)
        .join("")
        .trimEnd() + suffixText;
  }
  return uniqueName;
}

/** The new draw becomes the current one. Its name gets a number if another draw has that name. */
export function addDraw({ draws }: DrawHistory, draw: Draw): DrawHistory {
  return {
    draws: [{ ...draw, name: createUniqueName(draw.name, draws) }, ...draws],
    selection: { drawId: draw.id, roundIndex: 0 },
  };
}

function updateDraw(history: DrawHistory, drawId: string, getNextDraw: (draw: Draw) => Draw): DrawHistory {
  return { ...history, draws: history.draws.map((draw) => (draw.id === drawId ? getNextDraw(draw) : draw)) };
}

export function renameDraw(history: DrawHistory, drawId: string, name: string): DrawHistory {
  return updateDraw(history, drawId, (draw) => ({ ...draw, name }));
}

export function replaceRound(history: DrawHistory, { draw, roundIndex }: DrawRound, codes: string[]): DrawHistory {
  return updateDraw(history, draw.id, (storedDraw) => ({
    ...storedDraw,
    rounds: storedDraw.rounds.map((round, index) => (index === roundIndex ? codes : round)),
  }));
}

export function deleteDraw(history: DrawHistory, drawId: string): DrawHistory {
  return { ...history, draws: history.draws.filter(({ id }) => id !== drawId) };
}

export function selectRound(history: DrawHistory, { draw, roundIndex }: DrawRound): DrawHistory {
  return { ...history, selection: { drawId: draw.id, roundIndex } };
}
