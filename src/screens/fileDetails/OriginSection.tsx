import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { EncodingPicker } from '@/components/file/EncodingPicker';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { isUtf16 } from '@/domain/model/TextEncoding';

export function OriginSection({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('fileDetails');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Section title={t('origin.title')}>
      <RowGroup>
        <MenuRow
          accessible
          icon="desktop-outline"
          title={t('origin.producer')}
          subtitle={tree.producer ?? t('origin.unknownProducer')}
        />
        <MenuRow
          icon="language-outline"
          title={t('encoding.title')}
          subtitle={t(`encodingNames.${tree.encoding}`)}
          // A UTF-16 file is not GEDCOM in any other encoding.
          onPress={isUtf16(tree.encoding) ? undefined : () => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && <EncodingPicker tree={tree} onDismiss={() => setIsPickerOpen(false)} />}
    </Section>
  );
}
