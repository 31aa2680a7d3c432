import { Fragment, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { getActiveLanguage, subscribeToLanguage } from '@/i18n/i18n';

/**
 * Remounts `children` when the language changes. A formatter's result can be held in state, in a
 * memo or in a task's result, so a new render alone would leave text in the previous language.
 */
export function LanguageBoundary({ children }: PropsWithChildren): ReactNode {
  const language = useSyncExternalStore(subscribeToLanguage, getActiveLanguage);
  return <Fragment key={language}>{children}</Fragment>;
}
