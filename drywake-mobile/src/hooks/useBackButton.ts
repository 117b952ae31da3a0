import { useEffect, useEffectEvent } from 'react';
import { useApp } from './useApp';

/** For a screen with nothing under it, where Android's Back would otherwise leave the app. */
export function useBackButton(onBack: () => void): void {
  const { platform } = useApp();
  const handle = useEffectEvent(onBack);
  useEffect(() => platform.takeBack(() => handle()), [platform]);
}
