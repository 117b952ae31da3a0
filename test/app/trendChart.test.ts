import { expect, test } from 'vitest';
import { Phone } from '../support/phone.ts';

function getTrendWatts(phone) {
  const { power } = phone.state('live').charts.trend();
  return power.map(([, watts]) => watts);
}

test('the power trend averages left and right strokes', async () => {
  const phone = await Phone.with('reference', { speedMps: 3 });
  await phone.start();
  await phone.advance(10_000);

  const wattsAfterFirstStroke = getTrendWatts(phone).slice(1).map(Math.round);
  expect(new Set(wattsAfterFirstStroke)).toEqual(new Set([93]));
});

test('the power trend has a gap where the link was lost', async () => {
  const phone = await Phone.with('reference');
  await phone.start();
  await phone.advance(10_000);
  phone.machine.setInRange(false);
  await phone.advance(15_000);
  phone.machine.setInRange(true);
  await phone.advance(10_000);

  expect(getTrendWatts(phone).filter((watts) => watts === null)).toHaveLength(1);
});
