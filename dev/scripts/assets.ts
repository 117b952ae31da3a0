import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { MARK } from 'drywake-mobile/constants/mark';
import palette from 'drywake-mobile/palette' with { type: 'json' };
import { frameOf, type Part } from '../machines/device.ts';
import { CHROMIUM } from './chromium.ts';
import { ROOT } from './expo.ts';

const ASSETS = join(ROOT, 'drywake-mobile/assets');
const { brand, onBrand } = palette.light;

/** Android crops an adaptive icon to its middle, so `mark` has a wide margin. */
const PICTURES = [
  { name: 'icon', size: 1024, margin: 6, corner: 0 },
  { name: 'mark', size: 1024, margin: 28, corner: null },
  { name: 'favicon', size: 96, margin: 0, corner: 24 },
];

function svgOf({ margin, corner }: (typeof PICTURES)[number]): string {
  const side = 100 + 2 * margin;
  const ground = `<rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${corner}" fill="${brand}"/>`;
  return `<svg style="position:fixed;inset:0" viewBox="${-margin} ${-margin} ${side} ${side}">
    ${corner === null ? '' : ground}
    <path d="${MARK.hull}" fill="${onBrand}" fill-rule="evenodd"/>
    <path d="${MARK.wake}" fill="none" stroke="${onBrand}" stroke-width="${MARK.wakeWidth}" stroke-linecap="round"/>
  </svg>`;
}

/** Three seconds of 880 Hz in three pulses, as 16-bit mono WAV. */
function beep(): Buffer {
  const rate = 11_025;
  const samples = Array.from({ length: 3 * rate }, (_, index): Part => {
    const seconds = index / rate;
    const endsAt = seconds < 2 ? 0.8 : 1;
    const loudness = Math.max(0, Math.min(1, (seconds % 1) * 100, (endsAt - (seconds % 1)) * 30));
    return [22_000 * loudness * Math.sin(2 * Math.PI * 880 * seconds), 2];
  });
  const chunk = (name: string, ...parts: Uint8Array[]): Buffer =>
    Buffer.concat([Buffer.from(name), frameOf([[Buffer.concat(parts).length, 4]]), ...parts]);
  const format = frameOf([
    [1, 2],
    [1, 2],
    [rate, 4],
    [rate * 2, 4],
    [2, 2],
    [16, 2],
  ]);
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', frameOf(samples)));
}

writeFileSync(join(ASSETS, 'beep.wav'), beep());
const browser = await chromium.launch(CHROMIUM);
for (const picture of PICTURES) {
  const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
  await page.setContent(svgOf(picture));
  await page.screenshot({ path: join(ASSETS, `${picture.name}.png`), omitBackground: true });
}
await browser.close();
