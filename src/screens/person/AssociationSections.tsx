import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssociationList } from '@/components/evidence/AssociationList';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useTreeIndex } from '@/hooks/useTreeIndex';

import { formatAssociationSections } from './formatPersonEvidence';

interface AssociationSectionsProps {
  readonly tree: FamilyTree;
  readonly person: Person;
}

export function AssociationSections({ tree, person }: AssociationSectionsProps): ReactNode {
  const { t } = useTranslation('sources');
  const state = useTreeIndex(associationIndex, tree);
  return (
    <TaskResult state={state} progressLabel={t('person.findingAssociates')}>
      {(index) =>
        formatAssociationSections(person, index).map(({ title, people }) => (
          <Section key={title} title={title}>
            <AssociationList people={people} />
          </Section>
        ))
      }
    </TaskResult>
  );
}
