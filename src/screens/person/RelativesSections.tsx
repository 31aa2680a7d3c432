import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import {
  listRelativeGroups,
  type RelativeGroup,
} from '@/domain/analysis/person/listRelativeGroups';
import type { Person } from '@/domain/model/records';
import { getUnionEvents } from '@/domain/model/unions';

import { formatGroupDetail, formatGroupTitle, formatRelativeRole } from './formatRelatives';
import { RelativeRow } from './RelativeRow';

// The numbers of groups, and of rows in a group, that show before a "Show more" button.
const INITIAL_GROUP_COUNT = 10;
const INITIAL_RELATIVE_COUNT = 20;

interface RelativesSectionsProps {
  readonly person: Person;
}

/** The parents, the siblings, and one section for each spouse with their children. */
export const RelativesSections = memo(function RelativesSections({
  person,
}: RelativesSectionsProps): ReactNode {
  const { t } = useTranslation('person');
  const groups = useMemo(() => listRelativeGroups(person), [person]);
  const { visibleItems, showMoreButton } = useExpandableList(groups, INITIAL_GROUP_COUNT);

  if (groups.length === 0) {
    return (
      <Section title={t('sections.family')}>
        <Card>
          <AppText>{t('noRelatives')}</AppText>
        </Card>
      </Section>
    );
  }
  return (
    <>
      {visibleItems.map((group) => (
        <GroupSection
          key={group.kind === 'family' ? group.family.xref : group.kind}
          person={person}
          group={group}
        />
      ))}
      {showMoreButton}
    </>
  );
});

interface GroupSectionProps extends RelativesSectionsProps {
  readonly group: RelativeGroup;
}

function GroupSection({ person, group }: GroupSectionProps): ReactNode {
  const { visibleItems, showMoreButton } = useExpandableList(
    group.relatives,
    INITIAL_RELATIVE_COUNT,
  );
  const unionEvents = group.kind === 'family' ? getUnionEvents(group.family) : [];
  return (
    <Section title={formatGroupTitle(person, group)} detail={formatGroupDetail(group)}>
      <RowGroup>
        {visibleItems.map((relative) => (
          <RelativeRow
            key={`${relative.role}:${relative.person.xref}`}
            relative={relative.person}
            roleLabel={formatRelativeRole(person, relative)}
            unionEvents={relative.role === 'spouse' ? unionEvents : []}
          />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}
