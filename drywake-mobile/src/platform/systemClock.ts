import type { Clock } from 'drywake-core';

export const systemClock: Clock = {
  now: () => performance.now(),
  wall: () => Date.now(),
  utcOffsetMin: () => -new Date().getTimezoneOffset(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
