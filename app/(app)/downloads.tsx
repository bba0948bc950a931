import type { ReactElement } from "react";
import { DownloadsScreen } from "../../src/features/downloads/components/DownloadsScreen";

export default function DownloadsRoute(): ReactElement {
  return <DownloadsScreen />;
}
