/** Renders the icons and splash pictures in assets/ from the logo's geometry. */
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import {
  LOGO_BAR_WIDTH,
  LOGO_BARS,
  LOGO_HORIZON,
  LOGO_HORIZON_GAP,
  LOGO_VIEW_BOX,
} from '../src/components/logo-geometry';

interface Picture {
  fileName: string;
  sizePx: number;
  /** The logo's width as a fraction of `sizePx`. */
  logoScale: number;
  barColor: string;
  horizonColor: string;
  horizonWidth: number;
  /** The color behind the logo. It is painted only when `isOpaque` is set. */
  backgroundColor: string;
  isOpaque?: boolean;
}

const ICON = {
  sizePx: 1024,
  barColor: '#F6B73C',
  horizonColor: '#F5EFE6',
  horizonWidth: 3,
  backgroundColor: '#14110E',
};
// Android reads only the alpha channel of a themed icon and of a notification icon.
const ALPHA_MASK = {
  ...ICON,
  barColor: '#FFFFFF',
  horizonColor: '#FFFFFF',
  backgroundColor: 'transparent',
};
const SPLASH = { ...ICON, logoScale: 0.98, horizonWidth: LOGO_HORIZON.strokeWidth };
// A launcher's mask is certain to keep only the central 66 of an adaptive icon's 108 dp.
const ADAPTIVE_LOGO_SCALE = 0.56;

const PICTURES: Picture[] = [
  { ...ICON, fileName: 'icon.png', logoScale: 0.84, isOpaque: true },
  { ...ICON, fileName: 'adaptive-icon.png', logoScale: ADAPTIVE_LOGO_SCALE },
  { ...ALPHA_MASK, fileName: 'monochrome-icon.png', logoScale: ADAPTIVE_LOGO_SCALE },
  { ...ALPHA_MASK, fileName: 'notification-icon.png', sizePx: 96, logoScale: 1.3, horizonWidth: 5 },
  { ...SPLASH, fileName: 'splash-light.png', horizonColor: '#1F1B16', backgroundColor: '#FAF7F2' },
  { ...SPLASH, fileName: 'splash-dark.png' },
];

function renderBar(x: number, y: number, height: number): string {
  return `<rect x="${x}" y="${y}" width="${LOGO_BAR_WIDTH}" height="${height}" rx="${LOGO_BAR_WIDTH / 2}"/>`;
}

function renderSvg(picture: Picture): string {
  const { sizePx, logoScale, barColor, horizonColor, horizonWidth, backgroundColor } = picture;
  // Expo's resizing darkens translucent pixels, so the reflection is mixed with the background here.
  const reflectionColor = `color-mix(in srgb, ${barColor} 35%, ${backgroundColor})`;
  const { width, height } = LOGO_VIEW_BOX;
  const side = width / logoScale;
  const viewBox = [(width - side) / 2, (height - side) / 2, side, side].join(' ');
  const sunBars = LOGO_BARS.map(({ x, sunHeight }) =>
    renderBar(x, LOGO_HORIZON.y - LOGO_HORIZON_GAP - sunHeight, sunHeight),
  );
  const reflectionBars = LOGO_BARS.map(({ x, reflectionHeight }) =>
    renderBar(x, LOGO_HORIZON.y + LOGO_HORIZON_GAP, reflectionHeight),
  );
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}" display="block">
    <g fill="${barColor}">${sunBars.join('')}</g>
    <g fill="${reflectionColor}">${reflectionBars.join('')}</g>
    <path d="M0 ${LOGO_HORIZON.y}H${width}" stroke="${horizonColor}" stroke-width="${horizonWidth}" stroke-linecap="round"/>
  </svg>`;
}

const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const picture of PICTURES) {
  const { fileName, sizePx, isOpaque } = picture;
  const backgroundColor = isOpaque ? picture.backgroundColor : 'transparent';
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<body style="margin: 0; background: ${backgroundColor}">${renderSvg(picture)}</body>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
