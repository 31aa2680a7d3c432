import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { VirtualList } from '@/components/VirtualList';
import { CARD_PADDING } from '@/theme/metrics';

import licenses from '../../../assets/licenses.json';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation('about');
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen title={t('licenses.title')}>
      <VirtualList
        data={licenses}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item: entry, index }) => {
          const isExpanded = entry.name === expandedName;
          return (
            <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
              <ListRow
                title={entry.name}
                subtitle={entry.license}
                isExpanded={isExpanded}
                onPress={() => setExpandedName(isExpanded ? null : entry.name)}
              />
              {isExpanded && (
                <AppText variant="caption" selectable style={styles.licenseText}>
                  {entry.text}
                </AppText>
              )}
            </CardSegment>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  licenseText: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
