/** A provider, so that tests can hand in one that they move. */
export class Clock {
  now(): Date {
    return new Date();
  }
}
