import CircleCheck from "lucide-react-native/icons/circle-check";
import DownloadIcon from "lucide-react-native/icons/download";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import Svg, { Circle, Rect } from "react-native-svg";
import { Icon } from "../../../components/Icon";
import { useTheme } from "../../../theme/ThemeScope";
import type { ItemDownloadStatus } from "../hooks/useItemDownload";

const RING = { cx: 12, cy: 12, r: 10, fill: "none", strokeWidth: 2.25, strokeLinecap: "round" } as const;
const RING_LENGTH = 2 * Math.PI * RING.r;
const DASH_COUNT = 10;

/** A stop sign in a ring, which is dashed while `progress` is null and fills from 0 to 1 otherwise. */
function ProgressRing({ progress }: { progress: number | null }): ReactElement {
  const { colors } = useTheme();
  const dashLength = RING_LENGTH / DASH_COUNT;
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      {progress === null ? (
        <Circle {...RING} stroke={colors.secondary} strokeDasharray={[dashLength * 0.3, dashLength * 0.7]} />
      ) : (
        <>
          <Circle {...RING} stroke={colors.control} strokeOpacity={0.4} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeDasharray={[RING_LENGTH * progress, RING_LENGTH]}
            transform="rotate(-90 12 12)"
          />
        </>
      )}
      <Rect
        transform="translate(8.5 8.5)"
        width={7}
        height={7}
        rx={1.5}
        fill={progress === null ? colors.secondary : colors.accent}
      />
    </Svg>
  );
}

interface DownloadStatusIconProps {
  status: ItemDownloadStatus;
  /** From 0 to 1 during the transfer, and null otherwise. */
  progress: number | null;
}

export function DownloadStatusIcon({ status, progress }: DownloadStatusIconProps): ReactElement {
  if (status === "queued") return <ProgressRing progress={progress} />;
  if (status === "done") return <Icon icon={CircleCheck} size={22} color="accent" />;
  if (status === "failed") return <Icon icon={RotateCw} color="danger" />;
  return <Icon icon={DownloadIcon} color={status === "replaced" ? "accent" : "secondary"} />;
}
