import type { ReactElement } from "react";
import type { ContentItem } from "../../../api/types";
import { Sheet } from "../../../components/Sheet";
import { DownloadAllForm } from "./DownloadAllForm";

interface DownloadAllSheetProps {
  title: string;
  /** Items that are not videos are ignored. */
  items: readonly ContentItem[];
  isOpen: boolean;
  onClose: () => void;
}

/** Shows the total size of the videos that are not on the phone yet, and queues them on confirmation. */
export function DownloadAllSheet({ items, ...sheet }: DownloadAllSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <DownloadAllForm items={items} onClose={sheet.onClose} />
    </Sheet>
  );
}
