import type { Race } from 'drywake-core';
import { type Loaded, useLoaded } from 'drywake-mobile/hooks/useLoaded';
import { useCallback, useEffect, useState } from 'react';
import { call, server } from '../services/account.service';
import { useAccount } from '../stores/accountStore';

/** A race as it is loaded, and then as the server sends it each second. */
export function useLiveRace(typedCode: string): Loaded<Race> & { isCutOff: boolean } {
  const loaded = useLoaded(useCallback(() => call((api) => api.race(typedCode)), [typedCode]));
  const token = useAccount(({ grant }) => grant?.token);
  const code = loaded.value?.code;
  const [live, setLive] = useState<Race>();
  const [isConnected, setConnected] = useState(true);

  useEffect(() => {
    if (!token || !code) return;
    const channel = server.raceSocket(token, code, {
      onState: setLive,
      onConnection: setConnected,
    });
    return () => channel.close();
  }, [token, code]);

  return { ...loaded, value: live?.code === code ? live : loaded.value, isCutOff: !isConnected };
}
