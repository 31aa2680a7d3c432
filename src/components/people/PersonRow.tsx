import type { ReactNode } from 'react';

import type { Person } from '@/domain/model/records';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName } from '@/i18n/format/formatText';

import { AppText } from '../AppText';
import { ListRow, type ListRowProps } from '../ListRow';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps extends Partial<Omit<ListRowProps, 'leading'>> {
  readonly person: Person;
  /** A highlighted line below `subtitle` with the reason why the person is listed. */
  readonly reason?: string;
}

/** A row with the person's avatar; `title` and `subtitle` default to the name and life span. */
export function PersonRow({
  person,
  title = formatPersonName(person),
  subtitle = formatLifeSpan(person),
  reason,
  ...rowProps
}: PersonRowProps): ReactNode {
  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={title}
      subtitle={reason ? appendReason(subtitle, reason) : subtitle}
      {...rowProps}
    />
  );
}

function appendReason(subtitle: ReactNode, reason: string): ReactNode {
  return (
    <>
      {subtitle}
      {Boolean(subtitle) && '\n'}
      <AppText variant="caption" color="primary">
        {reason}
      </AppText>
    </>
  );
}
