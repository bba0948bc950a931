import { router } from "expo-router";
import { selectRound, type DrawRound } from "../core/drawHistory";
import { createRoundHref } from "../drawRoutes";
import { useUpdateDraws } from "./useUpdateDraws";

/** Returns a function that opens a round in a tool and makes it the current round. It opens even if saving fails. */
export function useOpenRound(): (pathname: "/rehearse" | "/timer", round: DrawRound) => void {
  const { updateDraws } = useUpdateDraws();
  return (pathname, round) => {
    updateDraws((history) => selectRound(history, round));
    router.push(createRoundHref(pathname, round));
  };
}
