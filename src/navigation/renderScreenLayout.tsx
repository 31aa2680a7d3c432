import type { ReactElement } from 'react';

import { LanguageBoundary } from '@/components/LanguageBoundary';

/** A change of language remounts each screen's content. The navigators keep their state. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <LanguageBoundary>{children}</LanguageBoundary>;
}
