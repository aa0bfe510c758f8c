/** The bars of a level meter form a setting sun, mirrored beneath a horizon line. */
export const LOGO_VIEW_BOX = { width: 190, height: 115 };

/** The ends of a bar are fully rounded: their radius is half of this width. */
export const LOGO_BAR_WIDTH = 8;

/** The horizon spans the full width of the view box, and `y` is its center line. */
export const LOGO_HORIZON = { y: 76, strokeWidth: 1.5 };

/** The distance from `LOGO_HORIZON.y` to the bottom of the sun and to the top of the reflection. */
export const LOGO_HORIZON_GAP = 6;

/** `x` is the left edge of the bar. */
export const LOGO_BARS: { x: number; sunHeight: number; reflectionHeight: number }[] = [
  { x: 28.5, sunHeight: 31.5, reflectionHeight: 8 },
  { x: 41, sunHeight: 49, reflectionHeight: 13.5 },
  { x: 53.5, sunHeight: 59, reflectionHeight: 10 },
  { x: 66, sunHeight: 65.5, reflectionHeight: 23.5 },
  { x: 78.5, sunHeight: 69, reflectionHeight: 16 },
  { x: 91, sunHeight: 70, reflectionHeight: 32.5 },
  { x: 103.5, sunHeight: 69, reflectionHeight: 19 },
  { x: 116, sunHeight: 65.5, reflectionHeight: 26 },
  { x: 128.5, sunHeight: 59, reflectionHeight: 11.5 },
  { x: 141, sunHeight: 49, reflectionHeight: 16 },
  { x: 153.5, sunHeight: 31.5, reflectionHeight: 8 },
];
