import { QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "./ApiError";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses while offline, which would also hold back reads of local data.
        networkMode: "always",
        staleTime: 60_000,
        // A timeout is not retried, so that Retry appears after 10 s. Reconnecting refetches instead.
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, "internal_error"),
      },
      mutations: { networkMode: "always" },
    },
  });
}
