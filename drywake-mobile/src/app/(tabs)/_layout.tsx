import BookOpen from 'lucide-react-native/icons/book-open';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { type Tab, TabBar } from '../../components/ui/TabBar';

const TABS: Tab[] = [
  { name: 'index', title: 'Train', icon: Gauge },
  { name: 'workouts', title: 'Workouts', icon: Timer },
  { name: 'logbook', title: 'Logbook', icon: BookOpen },
  { name: 'profile', title: 'Profile', icon: User },
];

export default function TabsLayout(): ReactNode {
  return <TabBar tabs={TABS} />;
}
