import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { FileList } from '@/components/file/FileList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLinkedFiles } from '@/hooks/useLinkedFiles';
import { formatAnnotationSummary } from '@/i18n/format/formatAnnotations';
import type { Offer } from '@/stores/carryOver/findOffer';
import { selectItems } from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore, useStores } from '@/stores/StoresContext';

import { useCarryOverActions } from './useCarryOverActions';

/** Offers to link the open file to the annotations of other exports of the same tree. */
export function CarryOverOffer(): ReactNode {
  const offer = useStore(useStores().carryOver, (state) => state.offer);
  // React keeps the values of the previous render, which must not be the previous file's tree.
  const openFile = useOpenFileStore((state) => offer && state.openFile);
  return openFile && offer && <OfferDialog openFile={openFile} offer={offer} />;
}

interface OfferDialogProps {
  readonly openFile: OpenFile;
  readonly offer: Offer;
}

function OfferDialog({ openFile, offer }: OfferDialogProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const navigation = useAppNavigation();
  const stores = useStores();
  const { linkMatchedPeople } = useCarryOverActions(openFile);
  const sourceFiles = useLinkedFiles()(offer.sourceFileKeys);

  function closeOffer(): void {
    void stores.carryOver.getState().closeOffer(openFile);
  }

  function reviewOffer(): void {
    closeOffer();
    navigation.navigate('CarryOver');
  }

  async function acceptOffer(): Promise<void> {
    await linkMatchedPeople(offer.items);
    const hasUnmatchedPeople = selectItems(offer.items, 'unmatched').length > 0;
    if (hasUnmatchedPeople && stores.openFile.getState().openFile === openFile)
      navigation.navigate('CarryOver');
  }

  const annotations = formatAnnotationSummary(offer.counts);
  return (
    <AppDialog
      title={
        sourceFiles.length === 1
          ? t('offer.title', { annotations, fileName: sourceFiles[0]?.fileName })
          : t('offer.titleForFiles', { annotations, count: sourceFiles.length })
      }
      message={t('offer.message')}
      actions={
        <>
          <AppButton label={t('accept')} onPress={() => void acceptOffer()} />
          <AppButton mode="outlined" label={t('offer.review')} onPress={reviewOffer} />
          <AppButton mode="text" label={t('offer.decline')} onPress={closeOffer} />
        </>
      }
      onDismiss={closeOffer}
    >
      <FileList files={sourceFiles} />
    </AppDialog>
  );
}
