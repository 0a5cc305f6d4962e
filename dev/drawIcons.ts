import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { PALETTES } from '../src/constants/theme';
import { CHROMIUM_PATH } from './chromium';

// Redraws every icon from mark.svg.

const FOLDER = join(__dirname, '../src/assets/icons');

const ICONS = [
  { name: 'icon', size: 1024, margin: '4%', ground: PALETTES.light.solid },
  // Android may crop an adaptive icon to a circle two thirds as wide.
  { name: 'adaptive-icon', size: 1024, margin: '21%', ground: 'transparent' },
  { name: 'splash-icon', size: 1024, margin: '12%', ground: 'transparent' },
  { name: 'notification-icon', size: 96, margin: '0', ground: 'transparent' },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync(join(FOLDER, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: CHROMIUM_PATH });
  for (const { name, size, margin, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: ${margin}; background: ${ground}; overflow: hidden">${mark}</body>`,
    );
    await page.screenshot({
      path: join(FOLDER, `${name}.png`),
      omitBackground: ground === 'transparent',
    });
  }
  await browser.close();
}

drawIcons();
