import { join } from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { OUTPUT } from '../support/buildWeb.ts';

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 412, height: 915 },
  landscape: { width: 640, height: 360 },
  tablet: { width: 1280, height: 800 },
  upright: { width: 800, height: 1280 },
};

/** `SCREENSHOTS=1` also saves each screen in every size and scheme, to be looked at. */
const VIEWS = process.env.SCREENSHOTS
  ? Object.keys(SIZES).flatMap((size) => [
      [size, 'light'],
      [size, 'dark'],
    ])
  : [
      ['small', 'light'],
      ['landscape', 'dark'],
    ];

/** Runs in the page: the texts that reach past a box that hides, and does not scroll, what is outside it. */
function clippedTexts() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const range = document.createRange();
    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    if (text.width === 0 || node.parentElement.closest('[aria-hidden=true]')) continue;
    // A line's box is taller than its letters.
    const slack = 1 + parseFloat(getComputedStyle(node.parentElement).fontSize) * 0.1;
    let scrolls = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      scrolls ||= overflowY === 'auto';
      const cutAcross = overflowX !== 'visible' && (text.left < left - 1 || text.right > right + 1);
      const cutDown =
        !scrolls &&
        overflowY === 'hidden' &&
        (text.top < top - slack || text.bottom > bottom + slack);
      if (cutAcross || cutDown) clipped.push(node.textContent);
    }
  }
  return [...new Set(clipped)];
}

async function resizeViewport(page, viewportSize) {
  await page.setViewportSize(viewportSize);
  // Each of the three nested `Measured` components needs a layout event and a render.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
  });
}

export async function expectNothingClipped({ page }, size, label) {
  await resizeViewport(page, SIZES[size]);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(clippedTexts), { message: `${label}, ${size}`, timeout: 3000 })
    .toEqual([]);
}

/** Asserts that the current screen has no clipped text and no serious or critical axe violation. */
export async function inspectScreen(visitor, name) {
  const { page } = visitor;
  const originalViewportSize = page.viewportSize();
  if (await page.evaluate('!globalThis.axe')) await page.evaluate(axe.source);
  for (const [index, [size, colorScheme]] of VIEWS.entries()) {
    await page.emulateMedia({ colorScheme });
    await expectNothingClipped(visitor, size, name);
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every((each) => each.playState !== 'running' || each.effect.getTiming().iterations > 1),
    );
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: join(OUTPUT, 'screens', `${size}-${colorScheme}`, `${name}.png`),
      });
    if (index > 1) continue;
    const serious = await page.evaluate(async () =>
      (await globalThis.axe.run({ resultTypes: ['violations'] })).violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(
          ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`,
        ),
    );
    expect.soft(serious, `${name}, ${colorScheme}`).toEqual([]);
  }
  await resizeViewport(page, originalViewportSize);
}
