import Ellipsis from "lucide-react-native/icons/ellipsis";
import { router } from "expo-router";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { ActionSheet, type SheetAction } from "../../../components/ActionSheet";
import { IconButton } from "../../../components/IconButton";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";
import type { Draw } from "../core/Draw";
import { selectRound } from "../core/drawHistory";
import { formatDrawText } from "../core/formatDrawText";
import { createDrawHref } from "../drawRoutes";
import { useUpdateDraws } from "../hooks/useUpdateDraws";
import { DeleteDrawDialog } from "./DeleteDrawDialog";
import { RenameDrawDialog } from "./RenameDrawDialog";

interface DrawMenuProps {
  draw: Draw;
  isCurrent: boolean;
}

export function DrawMenu({ draw, isCurrent }: DrawMenuProps): ReactElement {
  const { shareSheet } = useUserScope();
  const showToast = useToast();
  const { updateDraws } = useUpdateDraws(showToast);
  const [overlay, setOverlay] = useState<"menu" | "rename" | "delete">();
  const closeOverlay = (): void => setOverlay(undefined);

  const shareText = (): void =>
    void shareSheet.shareText(formatDrawText(draw)).catch(() => showToast("Couldn't share the draw. Try again."));
  const showOnHome = (): void =>
    updateDraws(
      (history) => selectRound(history, { draw, roundIndex: 0 }),
      () => showToast("This draw is now on Home"),
    );

  const actions: SheetAction[] = [
    { title: "Share as text", icon: MessageSquareText, onPress: shareText },
    {
      title: "Study as flash cards",
      icon: Layers,
      onPress: () => router.push(createDrawHref("/flash-cards/deck", draw)),
    },
    ...(isCurrent ? [] : [{ title: "Show on Home", icon: House, onPress: showOnHome }]),
    { title: "Rename", icon: Pencil, onPress: () => setOverlay("rename") },
    { title: "Delete", icon: Trash, isDestructive: true, onPress: () => setOverlay("delete") },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel={`Options for ${draw.name}`} onPress={() => setOverlay("menu")} />
      <ActionSheet title={draw.name} actions={actions} isOpen={overlay === "menu"} onClose={closeOverlay} />
      {overlay === "rename" && <RenameDrawDialog draw={draw} onClose={closeOverlay} />}
      {overlay === "delete" && <DeleteDrawDialog draw={draw} onClose={closeOverlay} />}
    </>
  );
}
