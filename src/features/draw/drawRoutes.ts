import type { Href } from "expo-router";
import { formatSequence } from "../../core/codeSequence";
import type { Draw } from "./core/Draw";
import type { DrawRound } from "./core/drawHistory";
import { getRoundLabel } from "./core/rounds";

type CodesPathname = "/rehearse" | "/timer" | "/videos" | "/flash-cards/deck";

function getRoundTitle({ draw, roundIndex }: DrawRound): string {
  return `${getRoundLabel(draw, roundIndex)} · ${draw.name}`;
}

/** `drawId` and `roundIndex` let a screen offer the draw's next round. */
export function createRoundParameters(round: DrawRound): Record<string, string> {
  const { draw, roundIndex } = round;
  const codes = formatSequence(draw.rounds[roundIndex] ?? []);
  return {
    discipline: draw.discipline,
    codes,
    title: getRoundTitle(round),
    drawId: draw.id,
    roundIndex: String(roundIndex),
  };
}

export function createRoundHref(pathname: CodesPathname, round: DrawRound): Href {
  return { pathname, params: createRoundParameters(round) };
}

/** Passes each formation of the draw once. */
export function createDrawHref(pathname: CodesPathname, { discipline, rounds, name }: Draw): Href {
  return { pathname, params: { discipline, codes: formatSequence([...new Set(rounds.flat())]), title: name } };
}
