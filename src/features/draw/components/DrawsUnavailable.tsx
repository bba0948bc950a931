import type { ReactElement } from "react";
import { ErrorState } from "../../../components/ErrorState";
import { SkeletonList } from "../../../components/Skeleton";
import { useDraws } from "../hooks/useDraws";

/** Stands in for a screen's content while the saved draws are being read, or when they could not be. */
export function DrawsUnavailable({ skeleton = <SkeletonList /> }: { skeleton?: ReactElement }): ReactElement {
  const { status, error, reload } = useDraws();
  return status === "error" ? <ErrorState title="Couldn't open your draws" error={error} onRetry={reload} /> : skeleton;
}
