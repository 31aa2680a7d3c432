import type { ReactNode } from 'react';

import type { Association } from '@/domain/analysis/evidence/readAssociations';
import type { GedEvent } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatRole } from '@/i18n/format/formatEvidence';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';

import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { PersonRow } from '../people/PersonRow';

interface AssociationRowProps {
  readonly association: Association;
  /** Named after the role, as in "Witness · Marriage". */
  readonly event?: GedEvent | null;
}

export function AssociationRow({ association, event }: AssociationRowProps): ReactNode {
  const openPerson = useOpenPerson();
  const { person, name, role } = association;
  const caption = joinDetails([formatRole(role), event && formatEventType(event)]);
  if (!person) {
    const icon = <IconTile icon="person-outline" color="unknownSex" isRound />;
    return <ListRow leading={icon} title={name} subtitle={caption} />;
  }
  return (
    <PersonRow
      person={person}
      subtitle={joinDetails([caption, formatLifeSpan(person)])}
      onPress={() => openPerson(person)}
    />
  );
}
