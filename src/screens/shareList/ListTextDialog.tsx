import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShareTextDialog } from '@/components/ShareTextDialog';
import { SwitchRow } from '@/components/SwitchRow';
import { TaskResult } from '@/components/TaskResult';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useTodayKey } from '@/hooks/useTodayKey';
import { createListText } from '@/printing/createListText';
import type { PrintDocument } from '@/printing/PrintDocument';
import { CARD_PADDING } from '@/theme/metrics';

interface ListTextDialogProps {
  readonly tree: FamilyTree;
  readonly document: PrintDocument;
  readonly onDismiss: () => void;
}

/** Previews a list as text. It starts with living people hidden. */
export function ListTextDialog({ tree, document, onDismiss }: ListTextDialogProps): ReactNode {
  const { t } = useTranslation(['share', 'print']);
  const todayKey = useTodayKey();
  const [hidesLivingPeople, setHidesLivingPeople] = useState(true);
  const task = useChunkedTask(
    useCallback(
      () => createListText(tree, document, hidesLivingPeople, todayKey),
      [tree, document, hidesLivingPeople, todayKey],
    ),
  );
  const text = task.status === 'done' ? task.result : null;
  return (
    <ShareTextDialog subject="list" text={text} onDismiss={onDismiss}>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('print:hideLiving.title')}
          value={hidesLivingPeople}
          onChange={setHidesLivingPeople}
        />
      </View>
      <TaskResult state={task} progressLabel={t('list.preparing')}>
        {() => null}
      </TaskResult>
    </ShareTextDialog>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -CARD_PADDING, marginVertical: -8 },
});
