import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';
import type { Person } from '@/domain/model/records';
import { useHomePerson, useSetHomePerson } from '@/hooks/useHomePerson';
import { formatPersonName } from '@/i18n/format/formatText';

interface HomePersonRowProps {
  readonly person: Person;
}

/** The "This is me" switch, as one row of a `RowGroup`. */
export function HomePersonRow({ person }: HomePersonRowProps): ReactNode {
  const { t } = useTranslation('homePerson');
  const homePerson = useHomePerson();
  const setHomePerson = useSetHomePerson();
  const subtitle =
    homePerson && homePerson !== person
      ? t('row.replaces', { name: formatPersonName(homePerson) })
      : t('row.subtitle');
  return (
    <SwitchRow
      title={t('row.title')}
      subtitle={subtitle}
      value={homePerson === person}
      onChange={(isHomePerson) => setHomePerson(isHomePerson ? person : null)}
    />
  );
}
