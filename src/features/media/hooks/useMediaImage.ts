import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useUserScope } from "../../../composition/UserScopeContext";
import { resolveImageSource, type MediaImageSource } from "../api/resolveImageSource";

interface MediaImageState {
  /** Undefined while it is being resolved and after a failure. */
  source: MediaImageSource | undefined;
  hasFailed: boolean;
  reportLoadError: () => void;
  retry: () => void;
}

/** A source that fails to load is replaced once by a new signed URL. Reconnecting retries a failure. */
export function useMediaImage(mediaKey: string): MediaImageState {
  const scope = useUserScope();
  const [isForced, setIsForced] = useState(false);
  const [failedUpdateTime, setFailedUpdateTime] = useState<number>();
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useQuery({
    queryKey: ["mediaImage", mediaKey, { isForced }],
    queryFn: () => resolveImageSource(scope, mediaKey, { isForced }),
    gcTime: 0,
  });

  const hasLoadFailed = failedUpdateTime === dataUpdatedAt;
  return {
    source: hasLoadFailed ? undefined : data,
    hasFailed: !isFetching && (hasLoadFailed || (isError && !data)),
    reportLoadError: () => (isForced ? setFailedUpdateTime(dataUpdatedAt) : setIsForced(true)),
    retry: () => void refetch(),
  };
}
