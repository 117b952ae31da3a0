import type { Driver, DriverHost, MachineReader } from '../driver.ts';
import { Conversation, KAYAK_FIRST } from './conversation.ts';
import { decodeConsoleRecord } from './messages.ts';
import { PaddleState } from './paddleState.ts';

const POLL = '6';

/** The one order of commands and waits that is known to work. */
async function setUp(talk: Conversation, { clock, paddler, onSetup }: DriverHost): Promise<void> {
  const { weightKg, sport } = paddler();
  const boat = sport === 'canoe' ? 2 : 1;
  const handshake = [
    2,
    Math.floor(clock.wall() / 1000),
    clock.utcOffsetMin(),
    Math.round(weightKg),
    boat,
  ];
  const script = [
    { line: '1', needsReply: true, thenWaitMs: 1000 }, // reset
    { line: '1', needsReply: false, thenWaitMs: 5000 },
    { line: handshake.join(';'), needsReply: false, thenWaitMs: 5000 },
    { line: '5;0;2;5;11;15', needsReply: true, thenWaitMs: 5000 }, // the console's default display
    { line: '9;1', needsReply: true, thenWaitMs: 0 }, // start
  ];
  for (const [index, { line, needsReply, thenWaitMs }] of script.entries()) {
    onSetup((index + 0.5) / script.length);
    const reply = await talk.ask(line, needsReply ? 3 : 1);
    if (needsReply && reply === null) throw new Error('The console did not answer.');
    await talk.wait(thenWaitMs);
  }
}

function open(host: DriverHost): MachineReader {
  const state = new PaddleState(host.emit);
  let current: Conversation | undefined;
  let wasSetUp = false;

  return {
    async attach(link) {
      const talk = (current = new Conversation(link, host.clock, (line) => {
        const record = decodeConsoleRecord(line);
        if (record) state.accept(record, host.clock.now());
      }));
      // Set-up zeroes the console, so one that is still running after a lost link is left alone.
      const running = wasSetUp && decodeConsoleRecord((await talk.ask(POLL, 2)) ?? '')?.started;
      if (!running) await setUp(talk, host);
      wasSetUp = true;
      talk.repeat(POLL, 1000);
    },
    detach: () => current?.close(),
  };
}

export const kayakFirstDriver: Driver = {
  advertises: KAYAK_FIRST.service,
  sharedService: true,
  traits: { wholeMetres: true, powerEstimated: true, reportsForce: false, reportsSide: false },
  recognises: (link) => link.has(KAYAK_FIRST.serial),
  usualSport: () => 'kayak',
  open,
};
