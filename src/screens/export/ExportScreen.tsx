import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequirePerson } from '@/components/file/RequirePerson';
import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/routes';
import { useFocusStore } from '@/stores/StoresContext';

import { ExportForm } from './ExportForm';

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('export');
  const focusPerson = useFocusStore((state) => state.focusPerson);
  return (
    <Screen title={t('title')}>
      <RequirePerson xref={route.params?.rootXref ?? focusPerson?.xref ?? ''}>
        {(root, { tree }) => <ExportForm tree={tree} initialRoot={root} />}
      </RequirePerson>
    </Screen>
  );
}
