import { opponentName } from 'drywake-core';
import type { ReactNode } from 'react';
import { useSlice } from '../../hooks/useApp';
import { stepLeft } from '../../stores/liveStore';
import { AppText } from '../ui/AppText';
import { LaneBar } from './LaneBar';
import { StepBar } from './StepBar';

function OpponentLane(): ReactNode {
  const { opponent, gap } = useSlice('live', ({ plan, view }) => ({
    opponent: plan?.opponent,
    gap: view?.gap,
  }));
  if (!opponent || !gap) return null;
  const role = opponent.asPartner ? 'Partner' : 'Rival';
  return (
    <LaneBar
      name={opponentName(opponent)}
      detail={gap.frozen ? 'Ghost finished' : role}
      gap={gap}
      sameLane={opponent.asPartner}
    />
  );
}

function RaceLane(): ReactNode {
  const { standing, connected } = useSlice('race', ({ standing, connected }) => ({
    standing,
    connected,
  }));
  const left = useSlice('live', stepLeft);
  return (
    <>
      <AppText
        variant="title"
        allowFontScaling={false}
        className="text-center"
      >{`${left} to go`}</AppText>
      {standing && connected && (
        <LaneBar
          name={standing.rival}
          detail={`Your place: ${standing.place}`}
          gap={standing.gap}
        />
      )}
      {!connected && (
        <AppText variant="caption" tone="soft" className="text-center">
          No connection. Keep going: your result will be sent.
        </AppText>
      )}
    </>
  );
}

/** What the session is paddled against: a workout, an opponent, a race or nothing. */
export function Challenge(): ReactNode {
  const plan = useSlice('live', (live) => live.plan);
  if (plan?.race) return <RaceLane />;
  return plan?.workout ? <StepBar /> : <OpponentLane />;
}
