import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { i18n } from '@/i18n/i18n';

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
    return (
      <ScreenFrame>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="error"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{
            label: i18n.t('actions.goHome'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScreenFrame>
    );
  }
}
