import type { Download } from "./Download";

export type DownloadGroup = Download["state"];

export interface GroupHeading {
  group: DownloadGroup;
  downloads: Download[];
}

export type DownloadListRow = Download | GroupHeading;

const GROUP_ORDER: DownloadGroup[] = ["failed", "queued", "done"];

/** Groups by state, with a heading above each group. Within a group, downloads keep the order they were added in. */
export function listDownloadRows(downloads: readonly Download[]): DownloadListRow[] {
  return GROUP_ORDER.flatMap((group) => {
    const members = downloads.filter(({ state }) => state === group);
    return members.length === 0 ? [] : [{ group, downloads: members }, ...members];
  });
}
