import { useRef, useState } from 'react';
import { messageOf } from '../utils/errors';
import { useFeedback } from './useFeedback';

export interface Task<Args extends unknown[] = []> {
  /** Does nothing while an earlier run is under way. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  error: string | undefined;
}

/** Something a tap sets off. A failure shows as a toast, unless the caller shows `error` in place. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failure: 'toast' | 'inPlace' = 'toast',
): Task<Args> {
  const { toast } = useFeedback();
  const running = useRef(false);
  const [{ busy, error }, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const message = await work(...args).then(() => undefined, messageOf);
    running.current = false;
    setState({ busy: false, error: message });
    if (message && failure === 'toast') toast(message);
  }

  return { run, busy, error };
}
