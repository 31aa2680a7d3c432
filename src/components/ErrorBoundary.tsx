import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** Catches render errors. Its button remounts `children`, so the navigator restarts on Home. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { readonly onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('actions.goHome'),
          onPress: onRestart,
        }}
      />
    </ScreenFrame>
  );
}
