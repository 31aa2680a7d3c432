import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import type { ExportPlan } from '@/domain/export/planExport';

import type { DeliveryMethod, ExportDelivery } from './useExportDelivery';

interface ExportActionsProps {
  /** Null until the preview is complete. */
  readonly plan: ExportPlan | null;
  readonly delivery: ExportDelivery;
}

export function ExportActions({ plan, delivery }: ExportActionsProps): ReactNode {
  const { t } = useTranslation('export');
  const { state, deliverExport } = delivery;
  const isBusy = state.status === 'writing' || state.status === 'delivering';

  function startDelivery(method: DeliveryMethod): void {
    if (plan) void deliverExport(plan, method);
  }

  return (
    <View style={styles.actions}>
      {state.status === 'saved' && (
        <Banner
          icon="checkmark-circle-outline"
          message={t('saved', { fileName: state.fileName })}
        />
      )}
      {state.status === 'failed' && (
        <Banner color="error" message={t(`failures.${state.method}`)} />
      )}
      <AppButton
        icon="download-outline"
        label={t('save')}
        disabled={!plan || isBusy}
        isLoading={isBusy && state.method === 'save'}
        onPress={() => startDelivery('save')}
      />
      <AppButton
        mode="outlined"
        icon="share-outline"
        label={t('send')}
        disabled={!plan || isBusy}
        isLoading={isBusy && state.method === 'send'}
        onPress={() => startDelivery('send')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 12 },
});
