import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUserNoteText } from '@/hooks/useUserNoteText';
import { useServices } from '@/stores/StoresContext';
import { CARD_PADDING } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { appendUserNote, formatPersonSummary } from './formatPersonSummary';

const MAX_PREVIEW_LENGTH = 8000;

interface ShareSummaryDialogProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  readonly onDismiss: () => void;
}

/** Mounted only while it is open, so that the user's note is left out again each time. */
export function ShareSummaryDialog({
  tree,
  person,
  onDismiss,
}: ShareSummaryDialogProps): ReactNode {
  const { t } = useTranslation(['person', 'common']);
  const { sharing } = useServices();
  const palette = usePalette();
  const showSnackbar = useSnackbar();
  const userNote = useUserNoteText(person).trim();
  const [includesNote, setIncludesNote] = useState(false);
  const summary = useMemo(() => formatPersonSummary(tree, person), [tree, person]);
  const text = includesNote && userNote ? appendUserNote(summary, userNote) : summary;

  function shareSummary(): void {
    onDismiss();
    sharing.shareText(text).catch(() => showSnackbar({ message: t('share.shareFailed') }));
  }

  function copySummary(): void {
    onDismiss();
    sharing.copyText(text).then(
      () => showSnackbar({ message: t('share.copied') }),
      () => showSnackbar({ message: t('share.copyFailed') }),
    );
  }

  const actions = (
    <>
      <View style={styles.buttons}>
        <AppButton
          icon="share-outline"
          label={t('share.send')}
          onPress={shareSummary}
          style={styles.button}
        />
        <AppButton
          mode="outlined"
          icon="copy-outline"
          label={t('share.copy')}
          onPress={copySummary}
          style={styles.button}
        />
      </View>
      <AppButton mode="text" label={t('common:actions.cancel')} onPress={onDismiss} />
    </>
  );
  return (
    <AppDialog visible title={t('share.title')} actions={actions} onDismiss={onDismiss}>
      <View style={styles.noteSwitch}>
        <SwitchRow
          title={t('share.includeNote')}
          subtitle={userNote ? undefined : t('share.noNote')}
          value={includesNote}
          onChange={setIncludesNote}
        />
      </View>
      <Card style={{ backgroundColor: palette.background }}>
        <AppText selectable>{text.slice(0, MAX_PREVIEW_LENGTH)}</AppText>
      </Card>
      {text.length > MAX_PREVIEW_LENGTH && (
        <AppText variant="caption">{t('share.previewTruncated')}</AppText>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  noteSwitch: { marginHorizontal: -CARD_PADDING, marginBottom: -8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: 170 },
});
