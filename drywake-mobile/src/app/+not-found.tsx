import type { ReactNode } from 'react';
import { NotFound } from '../components/ui/NotFound';
import { goBack } from '../utils/navigation';

export default function NotFoundScreen(): ReactNode {
  return <NotFound what="Page" onBack={goBack} />;
}
