import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PersonPickerModal } from '@/components/people/PersonPickerModal';
import type { ChartNode } from '@/domain/layout/Chart';
import type { FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useHomePerson, useSetHomePerson } from '@/hooks/useHomePerson';

import { ChartListModal } from './ChartListModal';
import { ChartKeyDialog } from './family/ChartKeyDialog';
import type { FanColorMode } from './fan/createFanLegend';
import { PopupMenu, type PopupMenuItem } from './PopupMenu';
import { PrintChartDialog } from './print/PrintChartDialog';
import type { FocusActions } from './useFocusActions';

type Overlay = 'search' | 'homePersonPicker' | 'list' | 'print' | 'key';

interface TreeActionsProps {
  readonly tree: FamilyTree;
  readonly chart: FamilyChart | FanChart;
  readonly colorMode: FanColorMode;
  readonly actions: FocusActions;
}

/** The search button and the overflow menu, with everything that they open. */
export function TreeActions({ tree, chart, colorMode, actions }: TreeActionsProps): ReactNode {
  const { t } = useTranslation(['tree', 'homePerson']);
  const homePerson = useHomePerson();
  const setHomePerson = useSetHomePerson();
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  function closeOverlay(): void {
    setOverlay(null);
  }

  function selectPerson(person: Person): void {
    if (overlay === 'homePersonPicker') setHomePerson(person);
    closeOverlay();
    actions.recenterChart(person);
  }

  const menuItems: PopupMenuItem[] = [
    {
      label: homePerson ? t('menu.goToHomePerson') : t('homePerson:suggestion.action'),
      icon: 'person-circle-outline',
      onPress: () =>
        homePerson ? actions.recenterChart(homePerson) : setOverlay('homePersonPicker'),
    },
    { label: t('menu.showList'), icon: 'list-outline', onPress: () => setOverlay('list') },
    { label: t('menu.print'), icon: 'print-outline', onPress: () => setOverlay('print') },
    { label: t('menu.showKey'), icon: 'help-circle-outline', onPress: () => setOverlay('key') },
  ];

  return (
    <>
      <IconButton
        icon="search-outline"
        label={t('findPerson')}
        onPress={() => setOverlay('search')}
      />
      <PopupMenu
        items={menuItems}
        renderButton={(openMenu) => (
          <IconButton icon="ellipsis-vertical" label={t('menu.open')} onPress={openMenu} />
        )}
      />
      <PersonPickerModal
        tree={tree}
        visible={overlay === 'search' || overlay === 'homePersonPicker'}
        title={overlay === 'search' ? t('findPerson') : t('homePerson:suggestion.pickerTitle')}
        onSelect={selectPerson}
        onDismiss={closeOverlay}
      />
      {overlay === 'list' && (
        <ChartListModal<ChartNode>
          title={t('listTitle')}
          nodes={chart.nodes}
          focusPerson={chart.focusPerson}
          actions={actions}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'print' && (
        <PrintChartDialog
          tree={tree}
          chart={chart}
          colorMode={colorMode}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'key' && <ChartKeyDialog onDismiss={closeOverlay} />}
    </>
  );
}
