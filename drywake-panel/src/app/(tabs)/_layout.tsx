import { type Tab, TabBar } from 'drywake-mobile/components/ui/TabBar';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const DESKTOP_WIDTH = 900;

const TABS: Tab[] = [
  { name: 'index', title: 'Logbook', icon: BookOpen },
  { name: 'races', title: 'Races', icon: Trophy },
  { name: 'account', title: 'Account', icon: User },
];

export default function TabsLayout(): ReactNode {
  return <TabBar tabs={TABS} atSide={useWindowDimensions().width >= DESKTOP_WIDTH} />;
}
