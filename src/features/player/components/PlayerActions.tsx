import FlipVertical2 from "lucide-react-native/icons/flip-vertical-2";
import Maximize from "lucide-react-native/icons/maximize";
import Minimize from "lucide-react-native/icons/minimize";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { useServices } from "../../../composition/ServicesContext";
import { useIsLandscape } from "../hooks/useOrientation";

interface PlayerActionsProps {
  isMirrored: boolean;
  onToggleMirror: () => void;
}

/** The header's buttons. In landscape they stack at the right side, which has room for three. */
export function PlayerActions({ isMirrored, onToggleMirror }: PlayerActionsProps): ReactElement {
  const { lockOrientation } = useServices();
  const isLandscape = useIsLandscape();
  return (
    <>
      <IconButton
        icon={FlipVertical2}
        role="switch"
        accessibilityLabel="Mirror"
        aria-checked={isMirrored}
        variant={isMirrored ? "active" : "plain"}
        onPress={onToggleMirror}
      />
      <IconButton
        icon={isLandscape ? Minimize : Maximize}
        accessibilityLabel={isLandscape ? "Exit full screen" : "Full screen"}
        onPress={() => void lockOrientation(isLandscape ? "portrait" : "landscape")}
      />
    </>
  );
}
