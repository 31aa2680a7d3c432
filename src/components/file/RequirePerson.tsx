import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/model/records';
import type { OpenFile } from '@/stores/OpenFile';

import { EmptyState } from '../EmptyState';
import { RequireFile } from './RequireFile';

interface RequirePersonProps {
  readonly xref: string;
  readonly children: (person: Person, openFile: OpenFile) => ReactNode;
}

/** Renders `children` with the person that `xref` identifies in the open file. */
export function RequirePerson({ xref, children }: RequirePersonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RequireFile>
      {(openFile) => {
        const person = openFile.tree.peopleByXref.get(xref);
        if (person) return children(person, openFile);
        return (
          <EmptyState
            icon="person-outline"
            title={t('personNotFound.title')}
            message={t('personNotFound.message')}
          />
        );
      }}
    </RequireFile>
  );
}
