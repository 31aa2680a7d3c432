import type { ReactNode } from 'react';

import type { Person } from '@/domain/model/records';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName } from '@/i18n/format/formatText';

import { ListRow, type ListRowProps } from '../ListRow';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps extends Partial<Omit<ListRowProps, 'leading'>> {
  readonly person: Person;
}

/** A row with the person's avatar; `title` and `subtitle` default to the name and life span. */
export function PersonRow({
  person,
  title = formatPersonName(person),
  subtitle = formatLifeSpan(person),
  ...rowProps
}: PersonRowProps): ReactNode {
  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={title}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
