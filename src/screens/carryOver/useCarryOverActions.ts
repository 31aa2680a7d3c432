import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/model/records';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatAnnotationSummary } from '@/i18n/format/formatAnnotations';
import { formatPersonName } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { countOfferedAnnotations } from '@/stores/carryOver/countOfferedAnnotations';
import { selectItems, type CarryOverItem } from '@/stores/carryOver/planCarryOver';
import type { OpenFile } from '@/stores/OpenFile';
import { useStores } from '@/stores/StoresContext';

interface CarryOverActions {
  readonly linkMatchedPeople: (items: readonly CarryOverItem[]) => Promise<void>;
  /** A null `target` skips the person or removes their link. */
  readonly setLink: (item: CarryOverItem, target: Person | null) => Promise<void>;
}

/** A snackbar confirms each saved change; `StorageNotices` reports a failed one. */
export function useCarryOverActions(openFile: OpenFile): CarryOverActions {
  const { t } = useTranslation('carryOver');
  const stores = useStores();
  const showSnackbar = useSnackbar();

  async function linkMatchedPeople(items: readonly CarryOverItem[]): Promise<void> {
    const { records } = stores.annotations.getState();
    const counts = countOfferedAnnotations(records, items, selectItems(items, 'matched'));
    const annotations = formatAnnotationSummary(counts);
    const isSaved = await stores.carryOver.getState().acceptMatches(openFile, items);
    if (isSaved && annotations) showSnackbar({ message: t('accepted', { annotations }) });
  }

  async function setLink({ person, status }: CarryOverItem, target: Person | null): Promise<void> {
    if (!(await stores.carryOver.getState().setLink(openFile, person.id, target))) return;
    const subject = target ?? person.fingerprint;
    const values = { name: formatPersonName(subject), context: getSexContext(subject.sex) };
    const removalKey = status === 'linked' ? 'unlinked' : 'skipped';
    showSnackbar({ message: t(target ? 'assigned' : removalKey, values) });
  }

  return { linkMatchedPeople, setLink };
}
