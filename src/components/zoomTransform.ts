export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the content's centre from the viewport's centre, in points. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Keeps the viewport covered along each axis on which the scaled content is larger than it, and centred otherwise. */
export function clampTransform({ scale, x, y }: ZoomTransform, viewport: Size, aspectRatio?: number): ZoomTransform {
  "worklet";
  const contentWidth = aspectRatio ? Math.min(viewport.width, viewport.height * aspectRatio) : viewport.width;
  const contentHeight = aspectRatio ? contentWidth / aspectRatio : viewport.height;
  const maxX = Math.max(0, (contentWidth * scale - viewport.width) / 2);
  const maxY = Math.max(0, (contentHeight * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Changes the scale so that the content under `focalPoint`, measured from the viewport's top left, stays there. */
export function scaleTransform(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): ZoomTransform {
  "worklet";
  const scale = clampValue(targetScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return { scale, x: focalX - (focalX - transform.x) * ratio, y: focalY - (focalY - transform.y) * ratio };
}
