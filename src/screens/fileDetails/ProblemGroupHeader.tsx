import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { type IconName } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import type {
  FileProblemGroup,
  FileProblemKind,
} from '@/domain/analysis/fileProblems/fileProblemIndex';
import { formatNumber } from '@/i18n/format/formatText';
import { CARD_PADDING } from '@/theme/metrics';

const ICONS: Record<FileProblemKind, IconName> = {
  missingTrailer: 'cut-outline',
  ancestorCycle: 'sync-outline',
  missingRecord: 'unlink-outline',
  duplicateXref: 'copy-outline',
  extraPartner: 'people-outline',
  familyWithoutMembers: 'home-outline',
  danglingPointer: 'attach-outline',
  invalidDate: 'calendar-outline',
  unreadableDate: 'help-circle-outline',
};

interface ProblemGroupHeaderProps {
  readonly group: FileProblemGroup;
  readonly isExpanded: boolean;
  readonly onPress: () => void;
}

export function ProblemGroupHeader({
  group: { kind, totalCount },
  isExpanded,
  onPress,
}: ProblemGroupHeaderProps): ReactNode {
  const { t } = useTranslation('fileDetails');
  return (
    <>
      <MenuRow
        icon={ICONS[kind]}
        iconColor="warning"
        title={t(`problemKinds.${kind}.title`)}
        trailing={kind !== 'missingTrailer' && <Badge label={formatNumber(totalCount)} />}
        isExpanded={isExpanded}
        onPress={onPress}
      />
      {isExpanded && (
        <AppText style={styles.explanation}>{t(`problemKinds.${kind}.explanation`)}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
});
