import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PrintDialog } from '@/components/print/PrintDialog';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import { layOutRelationshipPath } from '@/domain/layout/relationshipPath/layOutRelationshipPath';
import type { FamilyTree } from '@/domain/model/FamilyTree';

import { createRelationshipDrawing } from './createRelationshipDrawing';

const PATH_WIDTH = 440;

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
  const path = useMemo(() => layOutRelationshipPath(relationship, PATH_WIDTH), [relationship]);
  const people = useMemo(() => path.nodes.flatMap((node) => node.person ?? []), [path]);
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
          createDrawing={(privacy) => createRelationshipDrawing(relationship, path, privacy)}
          onDismiss={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
