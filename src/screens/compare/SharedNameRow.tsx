import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import type { SharedName } from '@/domain/analysis/peopleInCommon/findSharedNames';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface SharedNameRowProps extends SharedName {
  readonly kind: 'surnames' | 'places';
}

/** Opens the surname or the place in the open file. */
export function SharedNameRow({ kind, name, ourCount, theirCount }: SharedNameRowProps): ReactNode {
  const { t } = useTranslation('changes');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={name}
      subtitle={t(`overlap.${kind}`, { count: ourCount, theirCount })}
      onPress={() =>
        kind === 'surnames'
          ? navigation.navigate('Surname', { surname: name })
          : navigation.navigate('Place', { name })
      }
    />
  );
}
