import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import type { PrintDocument } from '@/printing/PrintDocument';

import { createRelationshipDocument } from './createRelationshipDocument';
import { PrintScreen } from '../print/PrintScreen';

interface PrintRelationshipButtonProps {
  readonly relationship: Relationship;
}

/** An app bar button that prints or shares the path of `relationship`. */
export function PrintRelationshipButton({ relationship }: PrintRelationshipButtonProps): ReactNode {
  const { t } = useTranslation('print');
  const [document, setDocument] = useState<PrintDocument | null>(null);
  return (
    <>
      <IconButton
        icon="print-outline"
        label={t('title')}
        onPress={() => setDocument(createRelationshipDocument(relationship))}
      />
      {document && <PrintScreen document={document} onDismiss={() => setDocument(null)} />}
    </>
  );
}
