import { useForm, useSelector } from "@tanstack/react-form";
import { useState } from "react";
import { hasErrorCode } from "../../../api/ApiError";
import { useServices } from "../../../composition/ServicesContext";
import { requestSignInCode, signInWithCode } from "../api/signInRequests";
import { CODE_LENGTH, parseCodeInput } from "../core/parseCodeInput";
import { useCooldown } from "./useCooldown";
import { useStepRequest } from "./useStepRequest";

const RESEND_COOLDOWN_SEC = 30;

export interface CodeStepState {
  code: string;
  /** Takes the field's text, and submits it on the last digit. */
  changeCode: (text: string) => void;
  verification: { isPending: boolean; error: unknown; isCodeRefused: boolean; send: () => void };
  resend: { isPending: boolean; error: unknown; isDone: boolean; cooldownSec: number; send: () => void };
}

function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(error, "invalid_code", "expired_code", "too_many_attempts");
}

export function useCodeStep(email: string): CodeStepState {
  const services = useServices();
  const verification = useStepRequest();
  const resend = useStepRequest();
  const cooldown = useCooldown(RESEND_COOLDOWN_SEC);
  const [isResent, setIsResent] = useState(false);
  const form = useForm({ defaultValues: { code: "" }, onSubmit: ({ value }) => verifyCode(value.code) });
  const code = useSelector(form.store, (state): string => state.values.code);

  async function verifyCode(submittedCode: string): Promise<void> {
    const outcome = await verification.send((signal) =>
      signInWithCode(services, { email, code: submittedCode, signal }),
    );
    if (outcome.status !== "failed") return;
    if (isCodeRefusal(outcome.error)) form.setFieldValue("code", "");
    // Only a new code can succeed now, so the user waits no longer than the server requires.
    if (hasErrorCode(outcome.error, "expired_code", "too_many_attempts")) {
      cooldown.restart(outcome.error.retryAfterSec ?? 0);
    }
  }

  function changeCode(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (verification.isPending || nextCode === code) return;
    verification.clearError();
    resend.clearError();
    setIsResent(false);
    form.setFieldValue("code", nextCode);
    if (nextCode.length === CODE_LENGTH) void form.handleSubmit();
  }

  async function resendCode(): Promise<void> {
    verification.clearError();
    setIsResent(false);
    const outcome = await resend.send(() => requestSignInCode(services, email));
    if (outcome.status === "succeeded") {
      form.setFieldValue("code", "");
      setIsResent(true);
      cooldown.restart(RESEND_COOLDOWN_SEC);
    } else if (outcome.status === "failed" && hasErrorCode(outcome.error, "rate_limited")) {
      cooldown.restart(outcome.error.retryAfterSec ?? RESEND_COOLDOWN_SEC);
    }
  }

  return {
    code,
    changeCode,
    verification: {
      ...verification,
      isCodeRefused: isCodeRefusal(verification.error),
      send: () => void form.handleSubmit(),
    },
    resend: { ...resend, isDone: isResent, cooldownSec: cooldown.remainingSec, send: () => void resendCode() },
  };
}
