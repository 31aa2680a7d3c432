import type { ReactNode } from 'react';

import { useOpenPerson } from '@/hooks/useAppNavigation';
import type { AssociationTexts } from '@/i18n/format/formatAssociation';

import { RowGroup } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { PersonRow } from '../people/PersonRow';
import { useExpandableList } from '../useExpandableList';

const INITIAL_ROW_COUNT = 8;

/** A card of people with their roles. */
export function AssociationList({
  people,
}: {
  readonly people: readonly AssociationTexts[];
}): ReactNode {
  const { visibleItems, showMoreButton } = useExpandableList(people, INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {visibleItems.map((texts, index) => (
        <AssociationRow key={index} {...texts} />
      ))}
      {showMoreButton}
    </RowGroup>
  );
}

function AssociationRow({ person, ...texts }: AssociationTexts): ReactNode {
  const openPerson = useOpenPerson();
  if (person)
    return <PersonRow person={person} {...texts} hasRole onPress={() => openPerson(person)} />;
  const icon = <IconTile icon="person-outline" color="unknownSex" />;
  return <ListRow leading={icon} {...texts} />;
}
