import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Avatar } from '@/components/people/Avatar';
import type { EventFinding, Finding } from '@/domain/analysis/peopleInCommon/Finding';
import { useOpenPerson } from '@/hooks/useAppNavigation';

import { formatFindingTitle, formatFindingValue } from './formatFinding';

const ICONS: Readonly<Record<EventFinding['kind'], IconName>> = {
  event: 'document-text-outline',
  date: 'calendar-outline',
  exactDate: 'calendar-outline',
  place: 'location-outline',
};

/** Opens the person of the open file whom the finding is about. */
export function FindingRow({ finding }: { readonly finding: Finding }): ReactNode {
  const openPerson = useOpenPerson();
  return (
    <ListRow
      leading={
        'relative' in finding ? (
          <Avatar person={finding.relative} />
        ) : (
          <IconTile icon={ICONS[finding.kind]} />
        )
      }
      title={formatFindingTitle(finding)}
      subtitle={formatFindingValue(finding)}
      subtitleColor="primary"
      onPress={() => openPerson(finding.person)}
    />
  );
}
