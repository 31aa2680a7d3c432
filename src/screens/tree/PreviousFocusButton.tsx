import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { formatPersonName } from '@/i18n/format/formatText';
import { useFocusStore } from '@/stores/StoresContext';

/** Shown while there is a previous focus person. Android's back button then calls `onPress` too. */
export function PreviousFocusButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation('tree');
  const previousPerson = useFocusStore(({ history }) => history.at(-1) ?? null);
  useAndroidBackButton(onPress, useIsFocused() && previousPerson !== null);
  if (!previousPerson) return null;
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={t('bar.backTo', { name: formatPersonName(previousPerson) })}
      onPress={onPress}
    />
  );
}
