export interface FrameSize {
  width: number;
  height: number;
}

const BOUNDS_BY_QUALITY = {
  standard: { longEdge: 1280, shortEdge: 720 },
  high: { longEdge: 1920, shortEdge: 1080 },
};

export type RenditionQuality = keyof typeof BOUNDS_BY_QUALITY;

/** Fits `source` into the quality's bounds in either orientation. Never enlarges; 4:2:0 chroma needs even edges. */
export function calculateRenditionSize({ width, height }: FrameSize, quality: RenditionQuality): FrameSize {
  const { longEdge, shortEdge } = BOUNDS_BY_QUALITY[quality];
  const scale = Math.min(1, longEdge / Math.max(width, height), shortEdge / Math.min(width, height));
  const scaleEdge = (length: number): number => Math.max(2, Math.floor(Math.round(length * scale) / 2) * 2);
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
