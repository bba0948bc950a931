import type { ReactElement } from "react";
import { StarIllustration } from "../../../components/formations/StarIllustration";

/** The formation in the Welcome artwork, on a round plate of diameter `size`. No catalogue exists before sign-in. */
export function WelcomeFormation({ size }: { size: number }): ReactElement {
  return <StarIllustration size={size} />;
}
