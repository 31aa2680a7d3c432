import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/model/records';

import { RowGroup } from '../Card';
import { Section } from '../Section';
import { useExpandableList } from '../useExpandableList';
import { PersonRow } from './PersonRow';
import type { Suggestion } from './usePickerSuggestions';

const INITIAL_ROW_COUNT = 4;

interface SuggestedPeopleProps extends Suggestion {
  readonly onSelect: (person: Person) => void;
}

/** One short section at the start of a person picker. */
export function SuggestedPeople({ kind, people, onSelect }: SuggestedPeopleProps): ReactNode {
  const { t } = useTranslation('people');
  const { visibleItems, showMoreButton } = useExpandableList(people, INITIAL_ROW_COUNT);
  return (
    <Section title={t(`picker.${kind}`)}>
      <RowGroup>
        {visibleItems.map((person) => (
          <PersonRow
            key={person.xref}
            person={person}
            hasBirthplace
            hasChevron={false}
            onPress={() => onSelect(person)}
          />
        ))}
      </RowGroup>
      {showMoreButton}
    </Section>
  );
}
