import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findRecordLocation } from '@/domain/gedcom/readRecord';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { RecordLocation } from '@/domain/model/RecordLocation';

import { EmptyState } from '../EmptyState';
import { RequireFile } from './RequireFile';

interface RequireRecordProps {
  readonly xref: string;
  readonly children: (location: RecordLocation, tree: FamilyTree) => ReactNode;
}

/** Renders `children` with the record of any type that `xref` identifies in the open file. */
export function RequireRecord({ xref, children }: RequireRecordProps): ReactNode {
  const { t } = useTranslation('sources');
  return (
    <RequireFile>
      {({ tree }) => {
        const location = findRecordLocation(tree, xref);
        if (location) return children(location, tree);
        return (
          <EmptyState
            icon="document-text-outline"
            title={t('recordNotFound.title')}
            message={t('recordNotFound.message')}
          />
        );
      }}
    </RequireFile>
  );
}
