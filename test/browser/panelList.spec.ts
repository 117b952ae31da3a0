import { expect } from '@playwright/test';
import { uploadHistory } from '../support/sessions.ts';
import { DESKTOP, test } from './fixtures.ts';

const SESSION_COUNT = 150;

async function openPanelWithHistory(visitor, site) {
  const account = await site.account();
  await uploadHistory(account, SESSION_COUNT);
  const panel = await visitor({ viewport: DESKTOP });
  return panel.openPanel(account.email);
}

test('the panel logbook stays virtualized behind another screen', async ({ visitor, site }) => {
  const panel = await openPanelWithHistory(visitor, site);
  await panel.all('session').first().click();
  await panel.role('img', 'Force in newtons over the drive').waitFor();
  expect(await panel.page.getByTestId('session').count()).toBeLessThan(30);
});

test('the panel logbook keeps its scroll position after a session is closed', async ({
  visitor,
  site,
}) => {
  const panel = await openPanelWithHistory(visitor, site);
  await panel.all('session').first().hover();
  await panel.page.mouse.wheel(0, 5000);
  await expect(panel.all('totals')).not.toBeInViewport();
  const dateText = await panel
    .all('session')
    .nth(3)
    .getByText(/\d{4},/)
    .textContent();
  await panel.text(dateText).click();
  await panel.all('cursor').waitFor();
  await panel.tap('Back');
  await expect(panel.text(dateText)).toBeInViewport();
});
