import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { HomePersonPicker } from '@/components/people/HomePersonPicker';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useHomePerson } from '@/hooks/useHomePerson';
import { useFilePreferencesStore, useOpenFileStore } from '@/stores/StoresContext';

interface HomePersonSuggestionProps {
  readonly tree: FamilyTree;
}

/** Suggests choosing a home person for the open file, until the user does so or declines. */
export function HomePersonSuggestion({ tree }: HomePersonSuggestionProps): ReactNode {
  const { t } = useTranslation('homePerson');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const homePerson = useHomePerson();
  const fileHash = useOpenFileStore((state) => state.openFile?.fileHash);
  const updatePreferences = useFilePreferencesStore((state) => state.updatePreferences);
  const isDismissed = useFilePreferencesStore(
    (state) =>
      fileHash !== undefined && state.records.get(fileHash)?.isHomePersonSuggestionDismissed,
  );
  if (fileHash === undefined || homePerson || isDismissed) return null;

  return (
    <>
      <Banner
        icon="person-circle-outline"
        message={t('suggestion.message')}
        action={{ label: t('suggestion.action'), onPress: () => setIsPickerVisible(true) }}
        onDismiss={() =>
          void updatePreferences(fileHash, { isHomePersonSuggestionDismissed: true })
        }
      />
      {isPickerVisible && (
        <HomePersonPicker
          tree={tree}
          onSelect={() => setIsPickerVisible(false)}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
