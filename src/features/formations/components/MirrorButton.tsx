import FlipVertical2 from "lucide-react-native/icons/flip-vertical-2";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { usePreferences } from "../../../services/usePreferences";

/** Switches the mirror setting that every diagram follows. */
export function MirrorButton(): ReactElement {
  const [{ isMirrored }, savePreferences] = usePreferences();
  return (
    <IconButton
      role="switch"
      aria-checked={isMirrored}
      accessibilityLabel="Mirror diagrams"
      icon={FlipVertical2}
      variant={isMirrored ? "active" : "filled"}
      onPress={() => savePreferences({ isMirrored: !isMirrored })}
    />
  );
}
