import type { ReactElement } from "react";
import { PoolScreen } from "../../src/features/formations/components/PoolScreen";

export default function PoolRoute(): ReactElement {
  return <PoolScreen />;
}
