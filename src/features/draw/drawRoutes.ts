import type { Href } from "expo-router";
import type { Draw } from "./core/Draw";
import type { DrawRound } from "./core/drawHistory";
import { getRoundLabel } from "./core/rounds";

type CodesPathname = "/rehearse" | "/timer" | "/videos" | "/flash-cards/deck";

export function getRoundTitle({ draw, roundIndex }: DrawRound): string {
  return `${getRoundLabel(draw, roundIndex)} · ${draw.name}`;
}

export function createRoundHref(pathname: CodesPathname, round: DrawRound): Href {
  const { discipline, rounds } = round.draw;
  return { pathname, params: { discipline, codes: rounds[round.roundIndex]?.join("-"), title: getRoundTitle(round) } };
}

/** Passes each formation of the draw once. */
export function createDrawHref(pathname: CodesPathname, { discipline, rounds, name }: Draw): Href {
  return { pathname, params: { discipline, codes: [...new Set(rounds.flat())].join("-"), title: name } };
}
