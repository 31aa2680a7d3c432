import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { FilterChip } from '@/components/FilterChip';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import type { DocumentLayout, PrintOptions } from '@/printing/layOutDocument';
import type { PrintDocument } from '@/printing/PrintDocument';
import { PAPERS } from '@/storage/printPapers';

interface PrintOptionRowsProps {
  readonly document: PrintDocument;
  readonly options: PrintOptions;
  /** Null while the pages are prepared. */
  readonly layout: DocumentLayout | null;
  readonly offersNamedPair: boolean;
  readonly onChange: (changes: Partial<PrintOptions>) => void;
}

export function PrintOptionRows({
  document,
  options,
  layout,
  offersNamedPair,
  onChange,
}: PrintOptionRowsProps): ReactNode {
  const { t } = useTranslation('print');

  function formatPrivacyStatus(): string {
    if (!options.hidesLivingPeople) return t('hideLiving.off');
    if (!layout) return t('hideLiving.checking');
    return t('hideLiving.hiddenCount', { count: layout.hiddenCount });
  }

  return (
    <>
      <Section title={t('paper.title')}>
        <View style={styles.chips}>
          {PAPERS.map((paper) => (
            <FilterChip
              key={paper}
              label={t(`paper.${paper}`)}
              isSelected={paper === options.paper}
              onPress={() => onChange({ paper })}
            />
          ))}
        </View>
        {layout?.pageSet?.isTiled && <AppText variant="caption">{t('preview.tiled')}</AppText>}
      </Section>
      <RowGroup>
        <SwitchRow
          title={t('hideLiving.title')}
          subtitle={formatPrivacyStatus()}
          value={options.hidesLivingPeople}
          onChange={(hidesLivingPeople) => onChange({ hidesLivingPeople })}
        />
        {offersNamedPair && options.hidesLivingPeople && (
          <SwitchRow
            title={t('showPair.title')}
            subtitle={t('showPair.subtitle')}
            value={options.showsNamedPair}
            onChange={(showsNamedPair) => onChange({ showsNamedPair })}
          />
        )}
        {document.offersDetails && options.hidesLivingPeople && (
          <SwitchRow
            title={t('details.title')}
            subtitle={t('details.subtitle')}
            value={options.includesDetails}
            onChange={(includesDetails) => onChange({ includesDetails })}
          />
        )}
        {document.offersUserNote && (
          <SwitchRow
            title={t('userNote.title')}
            subtitle={t('userNote.subtitle')}
            value={options.includesUserNote}
            onChange={(includesUserNote) => onChange({ includesUserNote })}
          />
        )}
        <SwitchRow
          title={t('portraits.title')}
          subtitle={t('portraits.subtitle')}
          value={options.showsPortraits}
          onChange={(showsPortraits) => onChange({ showsPortraits })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
});
