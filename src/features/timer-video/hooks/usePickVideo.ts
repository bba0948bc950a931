import { useState } from "react";
import { useToast } from "../../../components/Toast";
import { useUserScope } from "../../../composition/UserScopeContext";

interface VideoPicker {
  /** True until the system has copied the clip, which can take many seconds. */
  isPicking: boolean;
  /** Resolves with the clip's URI, or with undefined after a cancellation or a failure, which it shows. */
  pickVideo: () => Promise<string | undefined>;
}

export function usePickVideo(): VideoPicker {
  const { mediaPicker } = useUserScope();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  async function pickVideo(): Promise<string | undefined> {
    setIsPicking(true);
    const result = await mediaPicker.pickVideo().catch(() => undefined);
    setIsPicking(false);
    if (result?.status === "picked") return result.uri;
    if (result?.status !== "cancelled") showToast("That video couldn't be opened. Try another one.");
    return undefined;
  }

  return { isPicking, pickVideo };
}
