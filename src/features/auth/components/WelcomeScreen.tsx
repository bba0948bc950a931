import { useState, type ReactElement } from "react";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { PitchStep } from "./PitchStep";

type Step = { name: "pitch" } | { name: "email" | "code"; email: string };

/** The signed-out screen. Leaving a step unmounts it, which discards its pending request. */
export function WelcomeScreen(): ReactElement {
  const [step, setStep] = useState<Step>({ name: "pitch" });
  const cancelSignIn = (): void => setStep({ name: "pitch" });

  switch (step.name) {
    case "pitch":
      return <PitchStep onSignIn={() => setStep({ name: "email", email: "" })} />;
    case "email":
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: "code", email })}
          onCancel={cancelSignIn}
        />
      );
    case "code":
      return (
        <CodeStep
          email={step.email}
          onChangeEmail={() => setStep({ name: "email", email: step.email })}
          onCancel={cancelSignIn}
        />
      );
  }
}
