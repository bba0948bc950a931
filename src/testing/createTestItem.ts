import type { ContentItem } from "../api/types";

/** A free 4-way article, unless `overrides` says otherwise. */
export function createTestItem(overrides: Partial<ContentItem> = {}): ContentItem {
  return {
    id: "item-1",
    discipline: "4way",
    section: "basics",
    type: "article",
    title: "Your first dive",
    tags: [],
    level: "all",
    formationCode: overrides.formationCodes?.[0] ?? null,
    formationCodes: overrides.formationCode ? [overrides.formationCode] : [],
    free: true,
    body: null,
    pictures: null,
    continuityPlan: null,
    chart: null,
    mediaKeys: [],
    posterKey: null,
    durationSec: null,
    sizeBytes: null,
    frameRate: null,
    frameCount: null,
    renditions: [],
    publishedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
  };
}

/** A free six-second video at 30 fps with both renditions, unless `overrides` says otherwise. */
export function createTestVideo(overrides: Partial<ContentItem> = {}): ContentItem {
  const id = overrides.id ?? "video-1";
  const renditions: ContentItem["renditions"] = [
    { quality: "standard", mediaKey: `${id}-standard.mp4`, sizeBytes: 1_000_000 },
    { quality: "high", mediaKey: `${id}-high.mp4`, sizeBytes: 2_000_000 },
  ];
  return createTestItem({
    id,
    section: "randoms",
    type: "video",
    title: "M · Star",
    mediaKeys: renditions.map(({ mediaKey }) => mediaKey),
    durationSec: 6,
    sizeBytes: 1_000_000,
    frameRate: 30,
    frameCount: 180,
    renditions,
    ...overrides,
  });
}
