import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/model/records';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatPersonName } from '@/i18n/format/formatText';
import { applyCarryOver, assignItem } from '@/stores/carryOver/applyCarryOver';
import {
  isComplete,
  selectAutomaticPart,
  type CarryOverItem,
  type CarryOverPlan,
} from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';
import { useServices, useStores } from '@/stores/StoresContext';

import { formatMissingAnnotations } from './formatMissingAnnotations';

interface CarryOverActions {
  readonly isCopying: boolean;
  readonly copyAutomaticPart: (plan: CarryOverPlan) => Promise<void>;
  readonly copyItem: (item: CarryOverItem, target: Person) => Promise<void>;
}

/** A snackbar confirms each saved copy; `StorageNotices` reports a failed one. */
export function useCarryOverActions(openFile: OpenFile): CarryOverActions {
  const { t } = useTranslation('carryOver');
  const context = { stores: useStores(), clock: useServices().clock, openFile };
  const showSnackbar = useSnackbar();
  const [isCopying, setIsCopying] = useState(false);

  async function copyAutomaticPart(plan: CarryOverPlan): Promise<void> {
    const automaticPart = selectAutomaticPart(plan);
    if (isComplete(automaticPart)) return;
    setIsCopying(true);
    const isSaved = await applyCarryOver(context, automaticPart);
    setIsCopying(false);
    const annotations = formatMissingAnnotations(automaticPart);
    if (isSaved) showSnackbar({ message: t('copied', { annotations }) });
  }

  async function copyItem(item: CarryOverItem, target: Person): Promise<void> {
    const isSaved = await assignItem(context, item, target);
    if (isSaved) showSnackbar({ message: t('assigned', { name: formatPersonName(target) }) });
  }

  return { isCopying, copyAutomaticPart, copyItem };
}
