import { COLORS, SURFACE_TONES, type ColorName } from './colors';

const TINTS = Object.values(SURFACE_TONES).map((tone) => tone.background);

/** Each text colour with every background on which the components draw it. */
const PAIRS: [ColorName, ColorName][] = [
  ...(['text', 'textMuted'] as const).flatMap((text) =>
    (['background', ...TINTS] as const).map((background): [ColorName, ColorName] => [
      text,
      background,
    ]),
  ),
  ...Object.values(SURFACE_TONES).map((tone): [ColorName, ColorName] => [
    tone.foreground,
    tone.background,
  ]),
  ['accentText', 'background'],
  ['accentText', 'surface'],
  ['dangerText', 'background'],
  ['dangerText', 'surface'],
  ['background', 'text'],
  ['background', 'dangerText'],
  ['onAccent', 'accent'],
];

// The formulas are those of WCAG 2.2, success criterion 1.4.3.
function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'] as const)(
  'every text reaches a contrast of 4.5:1 in the %s theme',
  (scheme) => {
    const colors = COLORS[scheme];

    const failingPairs = PAIRS.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
