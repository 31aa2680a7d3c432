import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PrintDialog } from '@/components/print/PrintDialog';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';

import { createRelationshipDrawing } from './createRelationshipDrawing';

interface PrintRelationshipButtonProps {
  readonly tree: FamilyTree;
  readonly relationship: Relationship;
}

/** An app bar button that prints or shares the path of `relationship`. */
export function PrintRelationshipButton({
  tree,
  relationship,
}: PrintRelationshipButtonProps): ReactNode {
  const { t } = useTranslation('print');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const people = useMemo(() => listPathPeople(relationship), [relationship]);
  return (
    <>
      <IconButton
        icon="print-outline"
        label={t('title')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <PrintDialog
          tree={tree}
          people={people}
          createDrawing={(privacy) => createRelationshipDrawing(relationship, privacy)}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

function listPathPeople({ first, second, commonAncestors }: Relationship): Person[] {
  const linePeople = [...first.line, ...second.line].map((member) => member.person);
  return [first.person, second.person, ...linePeople, ...commonAncestors];
}
