/** The controls over the camera cannot scroll, so their text grows less than other text. */
export const OVERLAY_MAX_FONT_SCALE = 1.3;
