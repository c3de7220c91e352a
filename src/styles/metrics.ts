export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };
export const radius = { tag: 4, card: 8, map: 12, dialog: 14, sheet: 20, round: 999 };

export const TOUCH_TARGET = 44;
/** From this width the tabs are a rail, and Vessel and Port open beside the map. */
export const WIDE_FROM = 900;
export const PANEL_WIDTH = 460;
/** Forms and feeds stop growing here. */
export const READING_WIDTH = 760;

export const floatShadow = { boxShadow: '0 2px 8px rgba(15,23,42,0.25)' };
