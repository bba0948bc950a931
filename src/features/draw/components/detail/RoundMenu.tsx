import { router } from "expo-router";
import Dices from "lucide-react-native/icons/dices";
import Film from "lucide-react-native/icons/film";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { ActionSheet, type SheetAction } from "../../../../components/ActionSheet";
import type { DrawRound } from "../../core/drawHistory";
import type { DrawPool } from "../../core/drawPool";
import { getRoundLabel } from "../../core/rounds";
import { createRoundHref } from "../../drawRoutes";
import { EditRoundSheet } from "./EditRoundSheet";
import { RedrawRoundDialog } from "./RedrawRoundDialog";

interface RoundMenuProps {
  round: DrawRound;
  pool: DrawPool;
  onShare: () => void;
  isOpen: boolean;
  onClose: () => void;
}

export function RoundMenu({ round, pool, onShare, isOpen, onClose }: RoundMenuProps): ReactElement {
  const [overlay, setOverlay] = useState<"redraw" | "edit">();
  const closeOverlay = (): void => setOverlay(undefined);
  const actions: SheetAction[] = [
    { title: "Share diagrams", icon: Share, onPress: onShare },
    { title: "Videos of this round", icon: Film, onPress: () => router.push(createRoundHref("/videos", round)) },
    { title: "Edit formations", icon: Pencil, onPress: () => setOverlay("edit") },
    { title: "Redraw", icon: Dices, onPress: () => setOverlay("redraw") },
  ];

  return (
    <>
      <ActionSheet
        title={getRoundLabel(round.draw, round.roundIndex)}
        actions={actions}
        isOpen={isOpen}
        onClose={onClose}
      />
      {overlay === "edit" && <EditRoundSheet round={round} pool={pool} onClose={closeOverlay} />}
      {overlay === "redraw" && <RedrawRoundDialog round={round} pool={pool} onClose={closeOverlay} />}
    </>
  );
}
