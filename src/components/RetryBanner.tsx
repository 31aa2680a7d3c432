import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from './Banner';

interface RetryBannerProps {
  readonly message: string;
  readonly onRetry: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** The failure of a task that fills only one section of a screen. */
export function RetryBanner({ onRetry, ...bannerProps }: RetryBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      color="error"
      action={{ label: t('actions.retry'), onPress: onRetry }}
      {...bannerProps}
    />
  );
}
