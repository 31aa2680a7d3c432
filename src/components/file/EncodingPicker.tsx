import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { previewEncodings, type EncodingPreview } from '@/domain/gedcom/encoding/previewEncodings';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { TextEncoding } from '@/domain/model/TextEncoding';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { joinDetails } from '@/i18n/format/formatText';
import { useOpenFileStore } from '@/stores/StoresContext';

import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { FullScreenModal } from '../FullScreenModal';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ScreenScrollView } from '../ScreenScrollView';
import { Section } from '../Section';
import { TaskResult } from '../TaskResult';

interface EncodingPickerProps {
  readonly tree: FamilyTree;
  readonly onDismiss: () => void;
}

/** Previews the open file's names in each encoding, and reopens the file in the chosen one. */
export function EncodingPicker({ tree, onDismiss }: EncodingPickerProps): ReactNode {
  const { t } = useTranslation('fileDetails');
  const reopenWithEncoding = useOpenFileStore((state) => state.reopenWithEncoding);
  const previewTask = useChunkedTask(useCallback(() => previewEncodings(tree), [tree]));

  function selectEncoding(encoding: TextEncoding): void {
    onDismiss();
    if (encoding !== tree.encoding) void reopenWithEncoding(encoding);
  }

  function renderOption({ encoding, samples }: EncodingPreview): ReactNode {
    const isSelected = encoding === tree.encoding;
    return (
      <ListRow
        key={encoding}
        role="radio"
        aria-checked={isSelected}
        marker={
          isSelected ? (
            <Icon name="radio-button-on" size={24} />
          ) : (
            <Icon name="radio-button-off" size={24} color="caption" />
          )
        }
        title={t(`encodingNames.${encoding}`)}
        subtitle={joinDetails(samples)}
        subtitleColor="onSurfaceVariant"
        hasChevron={false}
        onPress={() => selectEncoding(encoding)}
      />
    );
  }

  return (
    <FullScreenModal title={t('encoding.title')} onDismiss={onDismiss}>
      <TaskResult state={previewTask} progressLabel={t('encoding.loading')}>
        {(previews) => (
          <ScreenScrollView>
            <AppText>
              {t(previews[0]?.samples.length ? 'encoding.instructions' : 'encoding.noSamples')}
            </AppText>
            <View role="radiogroup" style={styles.options}>
              <Section title={t('encoding.declared')}>
                <RowGroup>{previews.slice(0, 1).map(renderOption)}</RowGroup>
              </Section>
              <Section title={t('encoding.others')}>
                <RowGroup>{previews.slice(1).map(renderOption)}</RowGroup>
              </Section>
            </View>
          </ScreenScrollView>
        )}
      </TaskResult>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  options: { gap: 20 },
});
