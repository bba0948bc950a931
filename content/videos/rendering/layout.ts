/** A frame is a text panel on the left and a square stage on the right, so text never covers a flyer. */
export const VIDEO_WIDTH = 960;
export const VIDEO_HEIGHT = 540;
export const STAGE_SIZE = VIDEO_HEIGHT;
export const PANEL_WIDTH = VIDEO_WIDTH - STAGE_SIZE;
/** Pixels are RGBA. */
export const BYTES_PER_PIXEL = 4;
