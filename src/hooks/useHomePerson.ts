import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/model/records';
import { formatPersonName } from '@/i18n/format/formatText';
import {
  useAnnotationsStore,
  useFileAnnotations,
  useFilePreferencesStore,
  useOpenFileStore,
} from '@/stores/StoresContext';

import { useSnackbar } from './useSnackbar';

/** Returns the person of the open file whom the user marked with "This is me". */
export function useHomePerson(): Person | null {
  const openFile = useOpenFileStore((state) => state.openFile);
  const xref = useFileAnnotations(({ homeXref }) => homeXref);
  if (!openFile || !xref) return null;
  return openFile.tree.peopleByXref.get(xref) ?? null;
}

/** Returns a callback that sets the open file's home person, with Undo, or clears it with null. */
export function useSetHomePerson(): (person: Person | null) => void {
  const { t } = useTranslation(['homePerson', 'common']);
  const showSnackbar = useSnackbar();
  const previousHomePerson = useHomePerson();
  const openFile = useOpenFileStore((state) => state.openFile);
  const setHomePerson = useAnnotationsStore((state) => state.setHomePerson);
  const updatePreferences = useFilePreferencesStore((state) => state.updatePreferences);

  async function saveHomePerson(person: Person | null): Promise<void> {
    if (!openFile) return;
    const [isSaved] = await Promise.all([
      setHomePerson(openFile, person),
      updatePreferences(openFile.fileHash, { isHomePersonSuggestionDismissed: true }),
    ]);
    if (!isSaved || !person) return;
    showSnackbar({
      message: t('changed', { name: formatPersonName(person) }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void setHomePerson(openFile, previousHomePerson),
      },
    });
  }

  return (person) => void saveHomePerson(person);
}
