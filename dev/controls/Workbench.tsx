import { AppText } from 'drywake-mobile/components/ui/AppText';
import type { App } from 'drywake-mobile/createApp';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import type { Simulation } from '../simulation.ts';
import { ServerControls } from './ServerControls.tsx';
import { WorldControls } from './WorldControls.tsx';

const ROOM_FOR_BOTH = 1000;

interface Props {
  simulation: Simulation;
  app: App;
  helperUrl: string | undefined;
  children: ReactNode;
}

/** The app with the simulator's controls beside it, or folded away above it in a narrow window. */
export function Workbench({ simulation, app, helperUrl, children }: Props): ReactNode {
  const isWide = useWindowDimensions().width >= ROOM_FOR_BOTH;
  const [isOpen, setOpen] = useState(false);
  return (
    <View className={`flex-1 bg-line ${isWide ? 'flex-row-reverse justify-center gap-4' : ''}`}>
      <View
        role="complementary"
        aria-label="Simulator"
        className={isWide ? 'w-[520px]' : 'max-h-[45%]'}
      >
        {!isWide && (
          <Pressable
            role="button"
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
            className="h-6 items-center justify-center"
          >
            <AppText variant="tag" tone="soft">
              {isOpen ? 'Hide simulator' : 'Show simulator'}
            </AppText>
          </Pressable>
        )}
        {(isWide || isOpen) && (
          <ScrollView contentContainerClassName="gap-3 p-4">
            {isWide && <AppText variant="figure">Simulator</AppText>}
            <WorldControls simulation={simulation} app={app} />
            {helperUrl ? <ServerControls helperUrl={helperUrl} /> : null}
          </ScrollView>
        )}
      </View>
      <View className={isWide ? 'w-[412px]' : 'flex-1'}>{children}</View>
    </View>
  );
}
