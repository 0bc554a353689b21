import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@lib/brand/colors';
import { LOGO_SHAPES } from '@lib/brand/logo';

import { getLaunchOptions } from './chromium';

type IconSpec = {
  size: number;
  scale: number;
  /** Omitted for a transparent background. */
  cornerRadius?: number;
  isMonochrome?: boolean;
};

const ROUNDED_TILE = { scale: 1, cornerRadius: 22 };

const ICONS: Record<string, IconSpec> = {
  icon: { size: 1024, scale: 1, cornerRadius: 0 },
  // Android masks an adaptive icon to its central 61%.
  'adaptive-icon': { size: 1024, scale: 0.64 },
  'monochrome-icon': { size: 1024, scale: 0.64, isMonochrome: true },
  'notification-icon': { size: 96, scale: 1.25, isMonochrome: true },
  'splash-icon': { size: 512, ...ROUNDED_TILE },
  favicon: { size: 64, ...ROUNDED_TILE },
};

function createSvg({ scale, cornerRadius, isMonochrome }: Omit<IconSpec, 'size'>): string {
  const { brand, onBrand } = PALETTES.light;
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${brand}"/>`;
  const paths = LOGO_SHAPES.map(
    ({ path, color }) => `<path d="${path}" fill="${isMonochrome ? onBrand : color}"/>`,
  );
  const mark = `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${paths.join('')}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}${mark}</svg>\n`;
}

writeFileSync('assets/logo.svg', createSvg(ROUNDED_TILE));

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const [name, spec] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: spec.size, height: spec.size });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(createSvg(spec))}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
