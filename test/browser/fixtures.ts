import { test as base, expect } from '@playwright/test';
import { startSite } from '../support/site.ts';
import { Visitor } from '../support/visitor.ts';

export const DESKTOP = { width: 1280, height: 800 };

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  /** Opens another browser. Whatever any of them writes to its console fails the test. */
  async visitor({ browser, site }, provide) {
    const [contexts, complaints] = [[], []];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => {
        // Chromium itself logs each request that is refused, which the tests cause on purpose.
        const isRefusal = /^Failed to load resource|^WebSocket connection/.test(message.text());
        if (!isRefusal && ['error', 'warning'].includes(message.type()))
          complaints.push(message.text());
      });
      return new Visitor(page, site);
    });
    for (const context of contexts) await context.close();
    expect(complaints).toEqual([]);
  },

  app: async ({ visitor }, provide) => provide(await (await visitor()).openApp()),
});
