import { formatCount, formatWeight, UNIT_SYSTEMS, type Units } from 'drywake-core';
import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { AccountCard } from '../../components/account/AccountCard';
import { Deletion } from '../../components/account/Deletion';
import { StorageBanner } from '../../components/logbook/StorageBanner';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Segmented } from '../../components/ui/Segmented';
import { useApp, useSlice } from '../../hooks/useApp';
import { chosenLayout } from '../../stores/layoutStore';

const UNIT_NAMES: Record<Units, string> = { metric: 'Metric units', imperial: 'Imperial units' };

export default function ProfileScreen(): ReactNode {
  const { profile, platform } = useApp();
  const { weightKg, units, maxHr } = useSlice('settings', (settings) => settings);
  const layout = useSlice('layouts', chosenLayout);
  const deviceCount = useSlice('devices', ({ paired }) => paired.length);
  const weight = `${formatWeight(weightKg, units)} ${UNIT_SYSTEMS[units].weight}`;

  return (
    <Screen title="Profile" aboveTabs>
      <StorageBanner />
      <AccountCard onSignIn={() => router.push('/sign-in')} />
      <RowGroup>
        <ListRow
          icon={User}
          title="About you"
          detail={`${weight} · maximum ${maxHr} bpm`}
          onPress={() => router.push('/paddler')}
        />
        <ListRow
          icon={LayoutGrid}
          title="Tile layouts"
          detail={layout.name}
          onPress={() => router.push('/layouts')}
        />
        <ListRow
          icon={Bluetooth}
          title="Paired devices"
          detail={formatCount(deviceCount, 'device')}
          onPress={() => router.push('/devices')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Your data"
          detail="What is kept, and how to delete it"
          onPress={() => router.push('/privacy')}
        />
      </RowGroup>
      <Segmented
        label="Units"
        options={UNIT_NAMES}
        value={units}
        onChange={(next) => profile.update({ units: next })}
      />
      <Deletion />
      <AppText
        variant="small"
        tone="soft"
        className="text-center"
      >{`Drywake ${platform.version}`}</AppText>
    </Screen>
  );
}
