import { useEffect, useRef, useState } from "react";

type Outcome = { status: "succeeded" | "ignored" } | { status: "failed"; error: unknown };

interface StepRequest {
  isPending: boolean;
  /** The failure of the latest request. */
  error: unknown;
  /** Resolves as `ignored` when another request is pending or the step has unmounted, which also aborts `signal`. */
  send: (task: (signal: AbortSignal) => Promise<void>) => Promise<Outcome>;
  clearError: () => void;
}

/** The state of a sign-in step's request. It replaces `useMutation`, as no query client exists before sign-in. */
export function useStepRequest(): StepRequest {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  const pendingController = useRef<AbortController>(null);
  useEffect(() => () => pendingController.current?.abort(), []);

  const send: StepRequest["send"] = async (task) => {
    if (pendingController.current) return { status: "ignored" };
    const controller = new AbortController();
    pendingController.current = controller;
    setIsPending(true);
    setError(undefined);

    const [result] = await Promise.allSettled([task(controller.signal)]);
    pendingController.current = null;
    if (controller.signal.aborted) return { status: "ignored" };
    setIsPending(false);
    if (result.status === "fulfilled") return { status: "succeeded" };
    setError(result.reason);
    return { status: "failed", error: result.reason };
  };

  return { isPending, error, send, clearError: () => setError(undefined) };
}
