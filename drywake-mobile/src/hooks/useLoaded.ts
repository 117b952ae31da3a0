import { useEffect, useState } from 'react';
import { messageOf } from '../utils/errors';

export interface Loaded<T> {
  value?: T;
  error?: string;
  retry(): void;
}

/** Runs `load`, and again whenever it is another function. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{
    load: unknown;
    attempt: number;
    value?: T;
    error?: string;
  }>();

  useEffect(() => {
    let isCurrent = true;
    void load()
      .then(
        (value) => ({ value }),
        (error: unknown) => ({ error: messageOf(error) }),
      )
      .then((result) => isCurrent && setOutcome({ load, attempt, ...result }));
    return () => {
      isCurrent = false;
    };
  }, [load, attempt]);

  const current = outcome?.load === load && outcome.attempt === attempt ? outcome : undefined;
  return { value: current?.value, error: current?.error, retry: () => setAttempt(attempt + 1) };
}
