import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { claimCarryOverOffer } from '@/stores/carryOver/claimCarryOverOffer';
import type { Offer } from '@/stores/carryOver/findCarryOverOffer';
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
  return openFile && <OfferDialog key={openFile.openId} openFile={openFile} />;
}

function OfferDialog({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation('carryOver');
  const navigation = useAppNavigation();
  const stores = useStores();
  const services = useServices();
  const { copyAutomaticPart } = useCarryOverActions(openFile);
  const [offer, setOffer] = useState<Offer | null>(null);
  const isClosed = useFilePreferencesStore(
    ({ records }) => records.get(openFile.fileHash)?.isCarryOverOfferClosed ?? false,
  );

  useEffect(() => {
    if (!isClosed) void claimCarryOverOffer(stores, services, openFile).then(setOffer);
  }, [isClosed, stores, services, openFile]);

  async function acceptOffer({ source, plan }: Offer): Promise<void> {
    setOffer(null);
    await copyAutomaticPart(plan);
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
      onDismiss={() => setOffer(null)}
    />
  );
}
