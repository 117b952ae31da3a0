import {
  type Cancel,
  type Driver,
  type DriverHost,
  type GattLink,
  type MachineReader,
  standardUuid,
} from '../driver.ts';
import { decodeRowerData } from './rowerData.ts';
import { RowerState } from './rowerState.ts';

export const FTMS = {
  service: standardUuid('1826'),
  rowerData: standardUuid('2ad1'),
  controlPoint: standardUuid('2ad9'),
};

const SILENCE_MS = 3000;
const REQUEST_CONTROL = 0x00;
const START = 0x07;

const KAYAKS = /^(KayakPro|KP)|kayak/i;
const SENDS_WHOLE_RATE = /^(WHIPR|KS-WLT)/i;
/** WaterRower's ComModule: its notifications stall, and a Control Point write can hang it. */
const STALLS = /^S4 Comms/i;

/** A few machines stay silent until they are started. One that refuses may still speak later. */
function wake(link: GattLink): void {
  if (!link.has(FTMS.controlPoint)) return;
  const send = (opcode: number): void =>
    void link.write(FTMS.controlPoint, Uint8Array.of(opcode)).catch(() => undefined);
  link.subscribe(FTMS.controlPoint, ([, answered]) => {
    if (answered === REQUEST_CONTROL) send(START);
  });
  send(REQUEST_CONTROL);
}

function open({ clock, advertisedName, emit }: DriverHost): MachineReader {
  const state = new RowerState(emit);
  const stalls = STALLS.test(advertisedName);
  const rateFactor = SENDS_WHOLE_RATE.test(advertisedName) ? 2 : 1;
  let cancelWatch: Cancel | undefined;

  function listen(link: GattLink): void {
    const unsubscribe = link.subscribe(FTMS.rowerData, (bytes) => {
      cancelWatch?.();
      cancelWatch = stalls ? clock.after(SILENCE_MS, listenAgain) : undefined;
      const frame = decodeRowerData(bytes);
      if (frame.rateSpm) frame.rateSpm *= rateFactor;
      state.accept(frame, clock.now());
    });
    function listenAgain(): void {
      unsubscribe();
      listen(link);
    }
    cancelWatch = clock.after(SILENCE_MS, stalls ? listenAgain : () => wake(link));
  }

  return { attach: async (link) => listen(link), detach: () => cancelWatch?.() };
}

export const ftmsDriver: Driver = {
  advertises: FTMS.service,
  traits: { wholeMetres: true, powerEstimated: false, reportsForce: false, reportsSide: false },
  recognises: (link) => link.has(FTMS.rowerData),
  usualSport: (name) => (KAYAKS.test(name) ? 'kayak' : 'row'),
  open,
};
