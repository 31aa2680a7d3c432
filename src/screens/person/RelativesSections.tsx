import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { useExpandableList } from '@/components/useExpandableList';
import { findSiblings, getSiblingKind } from '@/domain/analysis/person/findSiblings';
import { listParents } from '@/domain/analysis/person/listParents';
import type { Person } from '@/domain/model/records';
import { getFamiliesInMarriageOrder, getSpouseInFamily } from '@/domain/model/relatives';

import { INITIAL_RELATIVE_COUNT, RelativeRow } from './RelativeRow';
import { SpouseSection } from './SpouseSection';

const INITIAL_FAMILY_COUNT = 8;

interface RelativesSectionsProps {
  readonly person: Person;
}

/** The parents, the siblings, and one section for each spouse with their children. */
export const RelativesSections = memo(function RelativesSections({
  person,
}: RelativesSectionsProps): ReactNode {
  const { t } = useTranslation('person');
  const { parentLinks, siblings, families } = useMemo(
    () => ({
      parentLinks: listParents(person),
      siblings: findSiblings(person),
      families: getFamiliesInMarriageOrder(person).filter(
        (family) => getSpouseInFamily(person, family) !== null || family.childLinks.length > 0,
      ),
    }),
    [person],
  );
  const parentList = useExpandableList(parentLinks, INITIAL_RELATIVE_COUNT);
  const siblingList = useExpandableList(siblings, INITIAL_RELATIVE_COUNT);
  const familyList = useExpandableList(families, INITIAL_FAMILY_COUNT);

  if (parentLinks.length + siblings.length + families.length === 0) {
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
      {parentLinks.length > 0 && (
        <Section title={t('sections.parents')}>
          <RowGroup>
            {parentList.visibleItems.map(({ parent, pedigree }) => (
              <RelativeRow
                key={parent.xref}
                relative={parent}
                roleLabel={t(`roles.parent.${pedigree}.${parent.sex}`)}
              />
            ))}
            {parentList.showMoreButton}
          </RowGroup>
        </Section>
      )}
      {siblings.length > 0 && (
        <Section title={t('sections.siblings')}>
          <RowGroup>
            {siblingList.visibleItems.map((sibling) => (
              <RelativeRow
                key={sibling.xref}
                relative={sibling}
                roleLabel={t(`roles.sibling.${getSiblingKind(person, sibling)}.${sibling.sex}`)}
              />
            ))}
            {siblingList.showMoreButton}
          </RowGroup>
        </Section>
      )}
      {familyList.visibleItems.map((family, index) => (
        <SpouseSection
          key={family.xref}
          person={person}
          family={family}
          detail={
            families.length > 1
              ? t('familyPosition', { position: index + 1, total: families.length })
              : undefined
          }
        />
      ))}
      {familyList.showMoreButton}
    </>
  );
});
