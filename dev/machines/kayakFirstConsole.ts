import { type Clock, encodeLine, KAYAK_FIRST } from 'drywake-core';
import { KAYAK } from './athlete.ts';
import { type Identity, SimulatedErgometer } from './device.ts';

const REPLY_MS = 80;

/** Answers text commands in 20-byte pieces. It reads zero until it has been started. */
export class KayakFirstConsole extends SimulatedErgometer {
  readonly advertises = KAYAK_FIRST.service;
  readonly characteristics = [KAYAK_FIRST.serial];
  readonly commands: string[] = [];
  /** Like the many serial modules that share its service and are no console at all. */
  mute = false;
  private heard = '';
  private started = false;
  private strokeClockMs = 0;

  constructor(clock: Clock, identity: Identity) {
    super(clock, identity, KAYAK);
  }

  override write(_characteristic: string, bytes: Uint8Array): void {
    const lines = (this.heard + new TextDecoder().decode(bytes)).split('\r\n');
    this.heard = lines.pop()!;
    this.commands.push(...lines);
    if (!this.mute) for (const line of lines) this.clock.after(REPLY_MS, () => this.answer(line));
  }

  protected report(): void {
    this.athlete.onStroke = () => (this.strokeClockMs = Math.round(this.clock.now()));
  }

  private answer(line: string): void {
    const [command] = line;
    if (command === '1' || command === '9') {
      this.started = command === '9';
      this.athlete.resetCounters();
    }
    if (command === '1') this.notify(KAYAK_FIRST.serial, Uint8Array.of(0x31, 0x01, 0x00));
    if (command === '5' || command === '9') this.say(`${command};1`);
    if (command === '6') this.say(this.record());
  }

  private record(): string {
    const { counters, effort, paddling } = this.athlete;
    const fields = Array<number | string>(24).fill(0);
    const running = { 1: this.strokeClockMs, 9: Math.floor(counters.distanceM), 23: 1 };
    const moving = { 7: 1, 11: effort.speedMps.toFixed(2), 13: Math.round(effort.rateSpm) };
    Object.assign(fields, [6], this.started && running, this.started && paddling && moving);
    return fields.join(';');
  }

  private say(line: string): void {
    for (const piece of encodeLine(line)) this.notify(KAYAK_FIRST.serial, piece);
  }
}
