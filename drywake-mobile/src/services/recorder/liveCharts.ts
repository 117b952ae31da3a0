import { type Recording, TREND_S } from 'drywake-core';
import type { LiveCharts } from '../../stores/liveStore';

export function chartsAt({ ledger: { log, heart } }: Recording, tMs: number): LiveCharts {
  const fromS = tMs / 1000 - TREND_S;
  return {
    force: () => ({ latest: log.latestCurves, averages: log.averages.curves }),
    trend: () => ({ fromS, power: log.getPowerTrend(fromS), heartRate: heart.since(fromS) }),
  };
}
