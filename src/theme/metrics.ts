export const SCREEN_MARGIN = 20;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 12;
export const MIN_TOUCH_TARGET_SIZE = 48;
/** Extends a 36-point chip to `MIN_TOUCH_TARGET_SIZE`. */
export const CHIP_HIT_SLOP = { top: 6, bottom: 6 };

/** Lists and forms are centred at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 720;

/** The widest snackbar, floating notice or dialog. */
export const MAX_FLOATING_WIDTH = 560;

/** Limit of the system font scale for text in controls of a fixed size. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

export const FLOATING_SHADOW = '0px 4px 16px rgba(10, 22, 40, 0.22)';
