import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/Sheet';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { PrintDocument } from '@/printing/PrintDocument';
import { CARD_PADDING, SCREEN_MARGIN } from '@/theme/metrics';

import { ListTextDialog } from './ListTextDialog';
import { PrintScreen } from '../print/PrintScreen';

interface ShareListButtonProps {
  readonly tree: FamilyTree;
  /** Its body must be a list. It is called when the user chooses text or pages. */
  readonly createDocument: () => PrintDocument;
  readonly onOpen?: () => void;
  /** Options that change the document. */
  readonly children?: ReactNode;
}

type Overlay =
  | { readonly kind: 'sheet' }
  | { readonly kind: 'text' | 'print'; readonly document: PrintDocument };

/** An app bar button that shares a list as text, or prints it. */
export function ShareListButton({
  tree,
  createDocument,
  onOpen,
  children,
}: ShareListButtonProps): ReactNode {
  const { t } = useTranslation('share');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function openSheet(): void {
    onOpen?.();
    setOverlay({ kind: 'sheet' });
  }

  return (
    <>
      <IconButton icon="share-outline" label={t('list.open')} onPress={openSheet} />
      {overlay?.kind === 'sheet' && (
        <Sheet title={t('list.open')} onDismiss={closeOverlay}>
          <View style={styles.rows}>
            {children}
            {(['text', 'print'] as const).map((kind) => (
              <MenuRow
                key={kind}
                icon={kind === 'text' ? 'chatbox-outline' : 'print-outline'}
                title={t(`list.${kind}.title`)}
                subtitle={t(`list.${kind}.subtitle`)}
                onPress={() => setOverlay({ kind, document: createDocument() })}
              />
            ))}
          </View>
        </Sheet>
      )}
      {overlay?.kind === 'text' && (
        <ListTextDialog tree={tree} document={overlay.document} onDismiss={closeOverlay} />
      )}
      {overlay?.kind === 'print' && (
        <PrintScreen document={overlay.document} onDismiss={closeOverlay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SCREEN_MARGIN - CARD_PADDING },
});
