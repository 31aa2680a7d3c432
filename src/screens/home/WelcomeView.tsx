import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OpenFileButton } from '@/components/file/OpenFileButton';
import { Icon } from '@/components/Icon';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CARD_PADDING, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { useOpenSample } from './useOpenSample';
import { WelcomeHeader } from './WelcomeHeader';

export function WelcomeView(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const openSample = useOpenSample();
  return (
    <ScreenFrame hasTabBar>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <WelcomeHeader />
        <View style={styles.buttons}>
          <OpenFileButton />
          <AppButton
            mode="outlined"
            icon="eye-outline"
            label={t('openSample')}
            onPress={openSample}
          />
        </View>
        <Card style={styles.card}>
          <AppText variant="rowTitle" role="heading">
            {t('whatIsGedcom.title')}
          </AppText>
          <AppText style={styles.cardMessage}>{t('whatIsGedcom.message')}</AppText>
          <Touchable onPress={() => navigation.navigate('GedcomHelp')} style={styles.helpButton}>
            <AppText variant="label" color="primary">
              {t('help.title')}
            </AppText>
          </Touchable>
        </Card>
        <View style={styles.privacy}>
          <Icon name="lock-closed-outline" size={14} color="caption" />
          <AppText variant="caption" style={styles.privacyText}>
            {t('privacy')}
          </AppText>
        </View>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: 480 },
  buttons: { gap: 12, marginBottom: 4 },
  card: { paddingBottom: 0 },
  cardMessage: { marginTop: 4 },
  helpButton: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginHorizontal: -CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  privacyText: { flexShrink: 1 },
});
