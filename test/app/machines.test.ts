import { FtmsKayak } from 'dev/machines/ftmsKayak';
import { formatTenths, sessionSchema, bodyOf, splitsOf } from 'drywake-core';
import { describe, expect, test } from 'vitest';
import { Phone } from '../support/phone.ts';

// Each paddles at 3.0 m/s. `metres` and `seconds` are the steps in which the console counts.
const MACHINES = [
  { name: 'reference', rateSpm: 120, metres: 0.002, seconds: 0.002 },
  { name: 'pm5', rateSpm: 30, metres: 0.11, seconds: 0.03 },
  { name: 'ftms', rateSpm: 120, metres: 1, seconds: 1 },
  { name: 'kayakFirst', rateSpm: 120, metres: 1, seconds: 1 },
];

describe.each(MACHINES)('$name', ({ name, rateSpm, metres, seconds }) => {
  const afloat = () => Phone.with(name, { speedMps: 3, rateSpm });

  function expectTotals({ summary, series }, distanceM, slack = 1) {
    expect(Math.abs(summary.distanceM - distanceM), `${summary.distanceM} m`).toBeLessThanOrEqual(
      metres * slack,
    );
    expect(
      Math.abs(summary.durationS - distanceM / 3),
      `${summary.durationS} s`,
    ).toBeLessThanOrEqual(seconds * slack);
    expect(sessionSchema.safeParse({ ...summary, ...bodyOf(series) }).error).toBeUndefined();
  }

  test('a steady piece agrees with the console', async () => {
    const phone = await afloat();
    await phone.start();
    await phone.advance(200_000);
    expect(phone.tile('pace')).toBe(name === 'ftms' ? '2:47.0' : '2:46.7');
    expect(phone.tile('strokeRate')).toBe(`${rateSpm}`);
    const finished = await phone.finish();
    expectTotals(finished, 600);
    expect(finished.summary.strokeCount).toBe(phone.athlete.counters.strokes);
    expect(finished.summary.powerEstimated).toBe(name === 'kayakFirst');
    expect(finished.summary.balanceLeftPct).toEqual(
      name === 'reference' ? expect.closeTo(52, 1) : null,
    );
    expect(finished.series.curveAt(3).length > 0).toBe(name === 'reference' || name === 'pm5');
  });

  test('counter not at zero', async () => {
    const phone = await afloat();
    Object.assign(phone.athlete.counters, { distanceM: 5230, strokes: 2600, activeMs: 1_700_000 });
    await phone.relaunch();
    await phone.until(() => phone.state('link').connected.ergometer);
    await phone.start();
    await phone.advance(200_000);
    expectTotals(await phone.finish(), 600);
  });

  test('counter reset', async () => {
    const phone = await afloat();
    await phone.start();
    await phone.advance(400_000);
    phone.athlete.stop();
    await phone.advance(8000);
    phone.athlete.resetCounters();
    phone.athlete.start();
    await phone.advance(100_000);
    expectTotals(await phone.finish(), 1500, 2);
  });

  test('offset lost on one path: a manual pause leaves out its metres, and distance never jumps', async () => {
    const phone = await afloat();
    phone.athlete.start();
    await phone.advance(100_000);
    await phone.start();
    const distances = [];
    phone.app.stores.live.subscribe(({ view }) => distances.push(view.figures.distanceM));
    await phone.advance(58_000);
    phone.app.recorder.pause();
    await phone.advance(30_000);
    expect(phone.view.phase).toBe('paused');
    phone.app.recorder.resume();
    await phone.advance(60_000);
    const { summary } = await phone.finish();
    const rises = distances.slice(1).map((distance, index) => distance - distances[index]);
    expect(Math.min(...rises)).toBe(0);
    expect(Math.max(...rises)).toBeLessThanOrEqual(6.1);
    expect(Math.abs(summary.distanceM - 360)).toBeLessThanOrEqual(6.1);
    expect(Math.abs(summary.avgPaceS500 - 166.67)).toBeLessThan(seconds + 0.1);
  });

  test('packet taken for movement, and stale values', async () => {
    const phone = await afloat();
    await phone.start();
    await phone.advance(60_000);
    phone.athlete.stop();
    await phone.advance(4900);
    expect(phone.view.phase).toBe('running');
    await phone.advance(1200);
    expect(['power', 'pace', 'strokeRate', 'speed'].map((metric) => phone.tile(metric))).toEqual(
      Array(4).fill('—'),
    );
    await phone.advance(300_000);
    expect(phone.view.phase).toBe('autoPaused');
    expect(phone.tile('distance')).toBe('180');
    phone.athlete.start();
    await phone.advance(60_000);
    expect(phone.view.phase).toBe('running');
    expectTotals(await phone.finish(), 360, 2);
  });

  test('lost link: the unheard metres and time both count, and no strokes are made up', async () => {
    const phone = await afloat();
    await phone.start();
    await phone.advance(60_000);
    phone.machine.setInRange(false);
    await phone.advance(20_000);
    expect(phone.view).toMatchObject({ phase: 'reconnecting', reconnectLeftS: 10 });
    expect(phone.tile('time')).toMatch(/1:(19|20)/);
    phone.machine.setInRange(true);
    await phone.advance(120_000);
    const finished = await phone.finish();
    expectTotals(finished, 600);
    expect(finished.summary.strokeCount).toBeLessThan(phone.athlete.counters.strokes - 8);
    if (metres < 1) expect(formatTenths(finished.summary.avgPaceS500)).toBe('2:46.7');
  });

  test('a link that stays lost asks after 30 s, and Finish drops the gap', async () => {
    const phone = await afloat();
    await phone.start();
    await phone.advance(60_000);
    phone.athlete.stop();
    await phone.advance(1500);
    phone.machine.setInRange(false);
    await phone.advance(30_000);
    expect(phone.view.phase).toBe('linkLost');
    phone.app.recorder.resume();
    expect(phone.view).toMatchObject({ phase: 'reconnecting', reconnectLeftS: 30 });
    expectTotals(await phone.finish(), 180);
  });

  test('screen lock: a late burst gives the totals and splits of an undisturbed run', async () => {
    const run = async (locked) => {
      const phone = await afloat();
      await phone.start();
      await phone.advance(100_000);
      if (locked) phone.machine.holdFrames();
      await phone.advance(120_000);
      phone.machine.releaseFrames();
      await phone.advance(180_000);
      return phone.finish();
    };
    const [calm, burst] = [await run(false), await run(true)];
    expectTotals(burst, 1200);
    expect(burst.summary.strokeCount).toBe(calm.summary.strokeCount);
    expect(burst.series.pauses).toEqual([]);
    const splits = splitsOf(burst.summary, burst.series);
    splitsOf(calm.summary, calm.series).forEach(({ durationMs }, index) => {
      expect(Math.abs(splits[index].durationMs - durationMs)).toBeLessThan(seconds * 1000);
    });
  });

  test('a change of the phone’s clock changes nothing', async () => {
    const phone = await afloat();
    await phone.start();
    await phone.advance(50_000);
    phone.skewMs = -3_600_000;
    await phone.advance(50_000);
    expectTotals(await phone.finish(), 300);
  });
});

test('rate spike: no stroke is added and the average rate holds', async () => {
  const run = async (spikeSpm) => {
    const phone = await Phone.with('ftms', { rateSpm: 22 });
    await phone.start();
    await phone.advance(29_900);
    phone.machine.spikeSpm = spikeSpm;
    await phone.advance(30_100);
    return (await phone.finish()).summary;
  };
  const { strokeCount, avgSpmStrokes } = await run(null);
  expect(strokeCount).toBe(22);
  expect(await run(66)).toMatchObject({ strokeCount, avgSpmStrokes });
});

test('the machine’s own calories are used, and the formula where it sends none', async () => {
  const rower = await Phone.with('pm5');
  expect((await rower.record(120_000)).kcal).toBe(Math.floor(rower.athlete.counters.kcal));
  const kayak = await Phone.with('reference', { rateSpm: 120 });
  kayak.app.profile.update({ weightKg: 90 });
  const joules = 3.45 * 3 ** 3 * 120;
  expect((await kayak.record(120_000)).kcal).toBeCloseTo(
    joules / 4184 / 0.25 + (0.3 * 2 * 90) / 75,
    1,
  );
});

test('the clock moves between strokes, and not before the first', async () => {
  const phone = await Phone.with('reference', { rateSpm: 15 });
  await phone.app.recorder.start();
  await phone.advance(60_000);
  expect([phone.view.phase, phone.tile('time')]).toEqual(['armed', '0:00']);
  phone.athlete.start();
  await phone.advance(4000);
  const shown = [];
  for (let second = 0; second < 3; second++, await phone.advance(1000))
    shown.push(phone.tile('time'));
  expect(shown).toEqual(['0:04', '0:05', '0:06']);
});

describe('the link', () => {
  test('club room: of six machines with one name, only the chosen one reconnects', async () => {
    const phone = await Phone.launch();
    const room = [1, 2, 3, 4, 5, 6].map(
      (n) => new FtmsKayak(phone.clock, { id: `${n}`, name: 'KP', rssi: -40 - n }),
    );
    phone.radio.devices.push(...room);
    await phone.pair(room[3]);
    room[3].setInRange(false);
    await phone.advance(20_000);
    room[3].setInRange(true);
    await phone.advance(10_000);
    expect(room.filter((machine) => machine.central)).toEqual([room[3]]);
  });

  test('a scan sorts by signal and writes nothing', async () => {
    const phone = await Phone.launch();
    phone.app.scan.watch(false);
    await phone.advance(3000);
    expect(phone.state('scan').found.map(({ rssi, looksLike }) => `${rssi} ${looksLike}`)).toEqual([
      '-48 ergometer',
      '-55 hr',
      '-63 ergometer',
      '-71 ergometer',
      '-84 possibleErgometer',
    ]);
    expect(phone.boathouse.kayakFirst.commands).toEqual([]);
  });

  test('a sixth scan in 30 s waits, as Android would keep it silent', async () => {
    const phone = await Phone.launch();
    for (let opened = 0; opened < 5; opened++) {
      const stop = phone.app.scan.watch(false);
      await phone.advance(1000);
      stop();
    }
    phone.app.scan.watch(false);
    await phone.advance(20_000);
    expect(phone.state('scan').found).toHaveLength(0);
    await phone.advance(7000);
    expect(phone.state('scan').found).toHaveLength(5);
  });

  test('preferred devices reconnect at launch and when Bluetooth comes back, until forgotten', async () => {
    const phone = await Phone.with();
    await phone.pair(phone.boathouse.strap);
    await phone.relaunch();
    await phone.advance(1000);
    expect(phone.state('link').connected).toEqual({ ergometer: true, hr: true });
    phone.radio.setState('off');
    await expect(phone.app.recorder.start()).rejects.toThrow('Connect your ergometer');
    phone.app.link.forget(phone.app.link.devices.find(phone.boathouse.strap.identity.id));
    await phone.advance(60_000);
    phone.radio.setState('ready');
    await phone.advance(1000);
    expect(phone.state('link').connected).toEqual({ ergometer: true, hr: false });
  });

  test('a pairing that fails keeps the machine before it, and set-up shows its progress', async () => {
    const phone = await Phone.with();
    phone.boathouse.kayakFirst.mute = true;
    await expect(phone.pair(phone.boathouse.kayakFirst)).rejects.toThrow('Could not connect');
    expect(phone.app.link.machine.name).toBe('Reference kayak');
    expect(phone.boathouse.kayakFirst.central).toBeNull();

    const shares = new Set();
    phone.app.stores.link.subscribe(({ setup }) => shares.add(setup?.share));
    phone.boathouse.kayakFirst.mute = false;
    await phone.pair(phone.boathouse.kayakFirst);
    expect([...shares]).toEqual([0.1, 0.3, 0.5, 0.7, 0.9, undefined]);
    expect(phone.machine.central).toBeNull();
    expect(phone.state('devices').paired.map(({ preferred }) => preferred)).toEqual([true, false]);
  });

  test('another machine can take over mid-session', async () => {
    const phone = await Phone.with('reference', { rateSpm: 120 });
    await phone.start();
    await phone.advance(100_000);
    phone.athlete.stop();
    await phone.advance(20_000);
    const { pm5 } = phone.boathouse;
    Object.assign(pm5.athlete.counters, { distanceM: 9000, strokes: 900, activeMs: 3e6 });
    pm5.athlete.effort.speedMps = 3;
    await phone.pair(pm5);
    await phone.advance(100_000);
    expect(phone.view.figures.distanceM).toBeCloseTo(600, -1);
    expect(phone.view.figures.avgPaceS500).toBeCloseTo(166.7, 0);
  });
});
