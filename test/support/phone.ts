import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { VirtualClock } from 'dev/clock/virtualClock';
import { createBoathouse, DEV_DRIVERS } from 'dev/machines/boathouse';
import { SimulatedRadio } from 'dev/machines/simulatedRadio';
import { METRICS } from 'drywake-core';
import { type App, createApp } from 'drywake-mobile/createApp';
import { visibleRows } from 'drywake-mobile/stores/rowStore';
import { FakeServer } from './fakeServer.ts';
import { MemoryStorage } from './memoryStorage.ts';

export const MONDAY = Date.UTC(2027, 0, 4, 6);

/** The whole app without its screens, on a virtual clock and a simulated radio. */
export class Phone {
  app: App;
  secret = null;
  online = true;
  cues = [];
  faults = [];
  awake = false;
  /** How far the phone's clock is wrong. */
  skewMs = 0;
  /** The app's timers fire no sooner than this, as when Android starves them. */
  shortestTimerMs = 0;

  static async launch(options = {}) {
    const phone = new Phone(options);
    await phone.launch();
    return phone;
  }

  /** A phone whose machine is paired and standing, with an exact rhythm. */
  static async with(machine = 'reference', effort = {}, options = {}) {
    const phone = await Phone.launch(options);
    phone.machine = phone.boathouse[machine];
    phone.athlete = phone.machine.athlete;
    phone.athlete.waver = 0;
    Object.assign(phone.athlete.effort, effort);
    phone.machine.wake();
    phone.athlete.stop();
    await phone.pair(phone.machine);
    return phone;
  }

  /** The same, signed in to a fake server of its own. */
  static async signedIn(email, machine, effort) {
    const clock = new VirtualClock(MONDAY, 0);
    const phone = await Phone.with(machine, effort, { clock, server: new FakeServer(clock) });
    await phone.signIn(email);
    return phone;
  }

  constructor({ clock = new VirtualClock(MONDAY, 0), storage = new MemoryStorage(), ...rest }) {
    Object.assign(this, { clock, storage, server: null, overrides: {} }, rest);
    this.boathouse = createBoathouse(clock);
    this.boathouse.strap.waverBpm = 0;
    this.radio = new SimulatedRadio(clock, Object.values(this.boathouse));
  }

  async launch() {
    const life = (this.life = { alive: true, onForeground: [] });
    const { clock } = this;
    const whileAlive = (name) => (argument) =>
      life.alive ? this.storage[name](argument) : new Promise(() => {});
    this.app = createApp({
      version: 'test',
      clock: {
        now: () => clock.now(),
        wall: () => clock.wall() + this.skewMs,
        utcOffsetMin: () => clock.utcOffsetMin(),
        after: (ms, task) =>
          clock.after(Math.max(ms, this.shortestTimerMs), () => life.alive && task()),
      },
      newId: () => randomUUID(),
      radio: this.radio,
      drivers: DEV_DRIVERS,
      storage: Object.fromEntries(
        ['read', 'write', 'remove', 'keys'].map((name) => [name, whileAlive(name)]),
      ),
      secret: {
        read: async () => this.secret,
        write: async (secret) => void (this.secret = secret),
      },
      server: this.server,
      watchNetwork: (listener) => (life.onNetwork = listener)(this.online),
      onForeground: (listener) => life.onForeground.push(listener),
      cues: { beep: () => this.cues.push('beep'), vibrate: () => this.cues.push('vibrate') },
      stayAwake: async (awake) => void (this.awake = awake),
      share: async () => {},
      report: (fault) => this.faults.push(fault),
      ...this.overrides,
    });
    await this.advance(0);
  }

  async relaunch(awayMs = 0) {
    this.life.alive = false;
    for (const device of this.radio.devices) device.central = null;
    await this.advance(awayMs);
    await this.launch();
  }

  advance(ms) {
    return this.clock.advance(ms, settle);
  }

  async until(isSo, stepMs = 100) {
    for (let steps = 0; !isSo(); steps++) {
      if (steps > 200_000) throw new Error(`Never came true: ${isSo}`);
      await this.advance(stepMs);
    }
  }

  /** Lets time pass until the promise has settled. */
  async through(promise) {
    let done = false;
    promise.catch(() => {}).finally(() => (done = true));
    await this.advance(0);
    await this.until(() => done);
    return promise;
  }

  pair(device) {
    return this.through(this.app.link.pair(device.identity));
  }

  async setOnline(online) {
    this.life.onNetwork((this.online = online));
    await this.advance(0);
  }

  async signIn(email) {
    await this.through(this.app.auth.requestCode({ email }));
    await this.through(this.app.auth.signIn({ email, code: this.server.codeFor(email) }));
  }

  /** Arms a session, waits a moment as a paddler does, and begins to paddle. */
  async start(choice) {
    await this.through(this.app.recorder.start(choice));
    await this.advance(2000);
    this.athlete.start();
  }

  async finish() {
    this.athlete?.stop();
    await this.advance(1500);
    this.app.recorder.finish();
    await this.advance(0);
    return this.state('live').finished;
  }

  async record(ms, choice) {
    await this.until(() => this.state('link').connected.ergometer);
    await this.start(choice);
    await this.advance(ms);
    const { summary } = await this.finish();
    await this.through(this.app.recorder.save());
    return summary;
  }

  state(name) {
    return this.app.stores[name].getState();
  }

  get view() {
    return this.state('live').view;
  }

  tile(metric) {
    return METRICS[metric].text(this.view.figures, this.state('settings'));
  }

  rows(kind = 'sessions') {
    return visibleRows(this.state(kind).rows, this.state('account').profile?.userId ?? null);
  }
}
