import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { findCarryOverOffer, type Offer } from '@/stores/carryOver/findCarryOverOffer';
import { needsDecision } from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';
import {
  useFilePreferencesStore,
  useOpenFileStore,
  useServices,
  useStores,
} from '@/stores/StoresContext';

import { formatMissingAnnotations } from './formatMissingAnnotations';
import { useCarryOverActions } from './useCarryOverActions';

/** Offers, once for each file, to copy the annotations of another version of the same tree. */
export function CarryOverOffer(): ReactNode {
  const openFile = useOpenFileStore((state) => state.openFile);
  const isClosed = useFilePreferencesStore(
    ({ records }) => records.get(openFile?.fileHash ?? '')?.isCarryOverOfferClosed,
  );
  return openFile && !isClosed && <OfferDialog key={openFile.openId} openFile={openFile} />;
}

function OfferDialog({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('carryOver');
  const navigation = useAppNavigation();
  const stores = useStores();
  const services = useServices();
  const { copyAutomaticPart } = useCarryOverActions(openFile);
  const [offer, setOffer] = useState<Offer | null>(null);

  const closeOffer = useCallback(() => {
    const { updatePreferences } = stores.filePreferences.getState();
    void updatePreferences(openFile.fileHash, { isCarryOverOfferClosed: true });
  }, [stores, openFile]);

  useEffect(() => {
    const controller = new AbortController();
    findCarryOverOffer(stores, services, openFile, controller.signal)
      .then((foundOffer) => (foundOffer ? setOffer(foundOffer) : closeOffer()))
      // An aborted or failed search runs again when the file is next opened.
      .catch(() => undefined);
    return () => controller.abort();
  }, [stores, services, openFile, closeOffer]);

  async function acceptOffer({ source, plan }: Offer): Promise<void> {
    setOffer(null);
    await copyAutomaticPart(plan);
    // The offer closes last, so that it returns after an interrupted copy.
    closeOffer();
    if (plan.items.some(needsDecision) && stores.openFile.getState().openFile === openFile) {
      navigation.navigate('CarryOver', { sourceFileHash: source.fileHash });
    }
  }

  if (!offer) return null;
  return (
    <ConfirmationDialog
      visible
      title={t('offer.title', {
        annotations: formatMissingAnnotations(offer.plan),
        fileName: offer.source.fileName,
      })}
      message={t('offer.message')}
      confirmLabel={t('copy')}
      cancelLabel={t('offer.decline')}
      onConfirm={() => void acceptOffer(offer)}
      onDismiss={closeOffer}
    />
  );
}
