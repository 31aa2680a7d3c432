import type { ReactNode } from 'react';

import { useRecentFiles } from '@/stores/StoresContext';

import { RecentsView } from './RecentsView';
import { WelcomeView } from './WelcomeView';

export function HomeScreen(): ReactNode {
  const recentFiles = useRecentFiles();
  return recentFiles.length === 0 ? <WelcomeView /> : <RecentsView recentFiles={recentFiles} />;
}
