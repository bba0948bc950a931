import type { DrawRound } from "../../draw/core/drawHistory";
import { useDraws } from "../../draw/hooks/useDraws";
import type { RehearsalRound } from "../core/parseRehearsalParameters";

/** The saved round that the rehearsal was opened from, if the phone still has it. */
export function useSourceRound({ source }: RehearsalRound): DrawRound | undefined {
  const draw = useDraws().draws.find(({ id }) => id === source?.drawId);
  return source && draw?.rounds[source.roundIndex] ? { draw, roundIndex: source.roundIndex } : undefined;
}
