import { useIsNarrowScreen } from "./useIsNarrowScreen";

/** The width of an item row's thumbnail, in points. A small phone gives the room to the title. */
export function useRowThumbnailWidth(): number {
  return useIsNarrowScreen() ? 96 : 124;
}
