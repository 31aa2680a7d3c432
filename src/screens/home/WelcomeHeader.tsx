import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { usePalette } from '@/theme/themes';

const LOGO_SIZE = 104;
const GLOW_RADIUS = 140;

export function WelcomeHeader(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { gold } = usePalette();
  return (
    <View style={styles.header}>
      <View style={styles.logo}>
        <View style={styles.glow} aria-hidden>
          <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
            <Defs>
              <RadialGradient id="logoGlow">
                <Stop offset={0} stopColor={gold} stopOpacity={0.18} />
                <Stop offset={0.55} stopColor={gold} stopOpacity={0.06} />
                <Stop offset={1} stopColor={gold} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill="url(#logoGlow)" />
          </Svg>
        </View>
        <Logo size={LOGO_SIZE} />
      </View>
      <AppText variant="display" role="heading" align="center">
        {t('common:appName')}
      </AppText>
      <AppText variant="rowTitle" color="primary" align="center" style={styles.tagline}>
        {t('tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 4, paddingTop: 48, paddingBottom: 16 },
  logo: { alignItems: 'center', justifyContent: 'center' },
  glow: { position: 'absolute', pointerEvents: 'none' },
  tagline: { fontWeight: '400' },
});
