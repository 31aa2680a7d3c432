import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { getDeviceLanguage } from '@/i18n/followLanguageSetting';
import { LANGUAGES, type Language, type LanguageSetting } from '@/storage/languages';
import { useServices, useSettingsStore, useStores } from '@/stores/StoresContext';
import { applyOpacity, TINT_OPACITY } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

/** Not translated, so that users find their language whichever one is active. */
const NATIVE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
};

export function LanguageSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { settings } = useStores();
  const { locale } = useServices();
  const setting = useSettingsStore((state) => state.language);
  const [isChoosing, setIsChoosing] = useState(false);
  const deviceTexts = {
    title: t('language.system'),
    subtitle: NATIVE_NAMES[getDeviceLanguage(locale)],
  };

  function selectLanguage(language: LanguageSetting): void {
    setIsChoosing(false);
    void settings.getState().updateSettings({ language });
  }

  return (
    <Section title={t('language.section')}>
      <RowGroup>
        <MenuRow
          icon="globe-outline"
          {...(setting === 'system' ? deviceTexts : { title: NATIVE_NAMES[setting] })}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <ChoiceSheet<LanguageSetting>
          title={t('language.section')}
          choices={[
            { value: 'system', icon: 'phone-portrait-outline', ...deviceTexts },
            ...LANGUAGES.map((language) => ({
              value: language,
              icon: <LanguageTile language={language} />,
              title: NATIVE_NAMES[language],
              'aria-label': NATIVE_NAMES[language],
              accessibilityLanguage: language,
            })),
          ]}
          value={setting}
          onSelect={selectLanguage}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}

/** Shows the language's code. A flag would stand for only one of the countries that speak it. */
function LanguageTile({ language }: { readonly language: Language }): ReactNode {
  const backgroundColor = applyOpacity(usePalette().gold, TINT_OPACITY);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppText variant="sectionTitle" maxFontSizeMultiplier={1.2}>
        {language.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 20,
  },
});
