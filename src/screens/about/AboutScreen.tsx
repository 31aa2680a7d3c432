import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Logo } from '@/components/Logo';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import type { RootScreenProps } from '@/navigation/routes';
import { CARD_PADDING } from '@/theme/metrics';

import appConfig from '../../../app.json';

const PRIVACY_STATEMENTS = [
  { topic: 'collection', icon: 'cloud-offline-outline' },
  { topic: 'storage', icon: 'phone-portrait-outline' },
  { topic: 'sharing', icon: 'lock-closed-outline' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { t } = useTranslation(['about', 'common']);
  const isCompact = useIsCompactLayout();
  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        <View style={styles.header}>
          <Logo size={72} />
          <AppText variant="title">{t('common:appName')}</AppText>
          <AppText align="center">{t('description')}</AppText>
          <Badge label={t('version', { version: appConfig.expo.version })} />
        </View>
        <Section title={t('privacy.title')}>
          <RowGroup>
            {PRIVACY_STATEMENTS.map(({ topic, icon }) => (
              <View key={topic} style={styles.statement}>
                {!isCompact && <IconTile icon={icon} />}
                <View style={styles.statementTexts}>
                  <AppText variant="rowTitle">{t(`privacy.${topic}Title`)}</AppText>
                  <AppText>{t(`privacy.${topic}Text`)}</AppText>
                </View>
              </View>
            ))}
          </RowGroup>
        </Section>
        <Section title={t('credits')}>
          <RowGroup>
            <MenuRow
              icon="code-slash-outline"
              title={t('licenses.title')}
              subtitle={t('licenses.subtitle')}
              onPress={() => navigation.navigate('Licenses')}
            />
            <MenuRow
              icon="location-outline"
              title={t('geoNames.title')}
              subtitle={t('geoNames.subtitle')}
            />
            <MenuRow
              icon="earth-outline"
              title={t('naturalEarth.title')}
              subtitle={t('naturalEarth.subtitle')}
            />
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 8 },
  statement: { flexDirection: 'row', gap: 12, padding: CARD_PADDING },
  statementTexts: { flex: 1, gap: 4 },
});
