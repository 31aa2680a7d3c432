import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { FieldList } from '@/components/evidence/FieldList';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';

import type { DetailGroup } from './formatPersonEvidence';

const INITIAL_GROUP_COUNT = 4;

export function MoreDetailsSection({
  groups,
}: {
  readonly groups: readonly DetailGroup[];
}): ReactNode {
  const { t } = useTranslation('sources');
  const { visibleItems, showMoreButton } = useExpandableList(groups, INITIAL_GROUP_COUNT);
  if (groups.length === 0) return null;
  return (
    <Section title={t('moreDetails')}>
      <RowGroup>
        {visibleItems.map(({ title, fields }, index) => (
          <FieldList key={index} title={title} fields={fields} />
        ))}
        {showMoreButton}
      </RowGroup>
    </Section>
  );
}
