import path from 'node:path';
import { chromium } from '@playwright/test';
import { lightColors } from '../src/theme/tokens';
import { chromiumOptions } from './tools/loopback';
import { ROOT } from './tools/paths';

const { link: ink, page: paper } = lightColors;
const COIN = '#e3a44f';

/** র, the first letter of রোকড়, with a coin for its dot. Drawn on a square of 100. */
const letter = (scale: number) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">
    <path d="M22 26H78M65 26V77M65 37L31 52Q54 57 65 77" fill="none" stroke="${paper}"
      stroke-width="7.5" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="36" cy="72" r="8.5" fill="${COIN}"/>
  </g>`;

const ICONS = [
  {
    file: 'icon.png',
    size: 1024,
    art: `<rect width="100" height="100" fill="${ink}"/>${letter(0.95)}`,
  },
  // Android may crop all but the middle 61%.
  { file: 'adaptive-icon.png', size: 1024, art: letter(0.64) },
  {
    file: 'mark.png',
    size: 512,
    art: `<rect width="100" height="100" rx="24" fill="${ink}"/>${letter(0.95)}`,
  },
];

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  for (const { file, size, art } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${art}</svg>`,
    );
    await page.screenshot({
      path: path.join(ROOT, 'assets', file),
      omitBackground: file !== 'icon.png',
    });
  }
  await browser.close();
}

void drawIcons();
