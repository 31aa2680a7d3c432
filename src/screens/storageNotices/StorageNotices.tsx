import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { ReadProblem } from '@/stores/createRecordStore';
import { useStores } from '@/stores/StoresContext';
import { FLOATING_SHADOW, MAX_FLOATING_WIDTH } from '@/theme/metrics';

import { useStorageStatus } from './useStorageStatus';

/** The notices float below the app bar, where the keyboard cannot cover them. */
const TOP_OFFSET = 60;

export function StorageNotices(): ReactNode {
  const { readProblem, saveFailureCount } = useStorageStatus();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  return (
    <View style={[styles.container, { top }]}>
      {saveFailureCount > 0 && <SaveFailureNotice />}
      {readProblem && <ReadProblemNotice key={readProblem} problem={readProblem} />}
    </View>
  );
}

/** Once dismissed, the notice returns with the next failure. */
function SaveFailureNotice(): ReactNode {
  const { t } = useTranslation(['storage', 'common']);
  const { saveFailureCount, isValueTooLarge } = useStorageStatus();
  const stores = useStores();
  const [dismissedFailureCount, setDismissedFailureCount] = useState(0);
  const message = t(isValueTooLarge ? 'valueTooLarge' : 'common:couldNotSave');
  useVoiceOverAnnouncement(message);

  if (saveFailureCount === dismissedFailureCount) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      color="error"
      message={message}
      action={{ label: t('common:actions.retry'), onPress: () => void stores.savePersistedState() }}
      onDismiss={() => setDismissedFailureCount(saveFailureCount)}
      style={styles.notice}
    />
  );
}

function ReadProblemNotice({ problem }: { readonly problem: ReadProblem }): ReactNode {
  const { t } = useTranslation(['storage', 'common']);
  const stores = useStores();
  const [isDismissed, setIsDismissed] = useState(false);
  const message = t(`readProblems.${problem}`);
  useVoiceOverAnnouncement(message);
  const retryAction = {
    label: t('common:actions.retry'),
    onPress: () => void stores.loadPersistedState(),
  };

  if (isDismissed) return null;
  return (
    <Banner
      icon="warning-outline"
      message={message}
      action={problem === 'readError' ? retryAction : undefined}
      onDismiss={() => setIsDismissed(true)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    gap: 8,
    width: '100%',
    maxWidth: MAX_FLOATING_WIDTH,
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  notice: { boxShadow: FLOATING_SHADOW },
});
