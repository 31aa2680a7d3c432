import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Person } from '@/domain/model/records';
import { useAppNavigation, useOpenTab } from '@/hooks/useAppNavigation';
import { useIsInSidePane } from '@/hooks/useIsInSidePane';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { useSelectedTab } from '@/hooks/useSelectedTab';
import { useFocusStore } from '@/stores/StoresContext';
import { CARD_PADDING, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

export const PersonActions = memo(function PersonActions({
  person,
}: {
  readonly person: Person;
}): ReactNode {
  const { t } = useTranslation('person');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const selectedTab = useSelectedTab();
  const isInSidePane = useIsInSidePane();
  const isCompact = useIsCompactLayout();
  const setFocusPerson = useFocusStore((state) => state.setFocusPerson);

  function centerTree(): void {
    setFocusPerson(person);
    const isTreeVisible = isInSidePane && selectedTab === 'Tree';
    if (!isTreeVisible) openTab('Tree');
  }

  return (
    <View style={[styles.actions, !isCompact && styles.row]}>
      <ActionTile icon="locate-outline" label={t('actions.centerTree')} onPress={centerTree} />
      <ActionTile
        icon="git-compare-outline"
        label={t('actions.relate')}
        onPress={() => navigation.push('Relationship', { firstXref: person.xref })}
      />
      <ActionTile
        icon="download-outline"
        label={t('actions.exportBranch')}
        onPress={() => navigation.push('Export', { rootXref: person.xref })}
      />
    </View>
  );
});

interface ActionTileProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={[styles.card, !isCompact && styles.column]}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={isCompact ? styles.compactTile : styles.tile}
      >
        <Icon name={icon} size={22} />
        <AppText variant="smallLabel" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
  row: { flexDirection: 'row' },
  card: { padding: 0 },
  column: { flex: 1 },
  compactTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: CARD_PADDING,
  },
  tile: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: 4, paddingVertical: 8 },
});
