export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADII = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const SIZES = { touchTarget: 44, button: 52, microphone: 80 } as const;

export const MOTION = { entranceMs: 200, staggerMs: 120, pressedScale: 0.97 } as const;

export const CARD_SHADOW = '0 2px 8px rgba(31, 27, 22, 0.04)';

/** The limit on text scaling inside controls that cannot grow, such as tabs and calendar cells. */
export const COMPACT_FONT_SCALE = 1.3;
