import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { Icon } from './Icon';

export interface Tab {
  /** Its route. */
  name: string;
  title: string;
  icon: LucideIcon;
}

/** The tab navigator. Its bar is at the bottom, or `atSide` in a wide window. */
export function TabBar({ tabs, atSide }: { tabs: Tab[]; atSide?: boolean }): ReactNode {
  const { brand, soft, tint, ink } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: atSide ? 'left' : 'bottom',
        tabBarActiveTintColor: atSide ? ink : brand,
        tabBarActiveBackgroundColor: atSide ? tint : undefined,
        tabBarInactiveTintColor: soft,
        tabBarLabelStyle: {
          fontFamily: 'Lato_700Bold',
          fontWeight: 'normal',
          fontSize: atSide ? 16 : 12,
          lineHeight: atSide ? 24 : 16,
        },
        tabBarStyle: atSide ? { minWidth: 220 } : { height: 60 + bottom },
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon of={icon} tone={focused ? 'brand' : 'soft'} size={22} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
