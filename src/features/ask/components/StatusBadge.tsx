import type { ReactElement } from "react";
import { Badge } from "../../../components/Badge";
import type { Tone } from "../../../components/tones";
import type { ThreadStatus } from "../core/threads";

export const BADGE_BY_STATUS: Record<ThreadStatus, { label: string; tone: Tone }> = {
  queued: { label: "Queued", tone: "warning" },
  sending: { label: "Sending", tone: "warning" },
  failed: { label: "Not sent", tone: "danger" },
  sent: { label: "Sent", tone: "neutral" },
  answered: { label: "Answered", tone: "accent" },
  closed: { label: "Closed", tone: "neutral" },
};

export function StatusBadge({ status }: { status: ThreadStatus }): ReactElement {
  return <Badge {...BADGE_BY_STATUS[status]} />;
}
