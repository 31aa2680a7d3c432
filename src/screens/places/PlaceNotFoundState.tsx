import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PlaceNotFoundState(): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="location-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.action'), onPress: () => navigation.replace('Places') }}
    />
  );
}
