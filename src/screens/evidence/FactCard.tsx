import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { FieldList } from '@/components/evidence/FieldList';
import { MenuRow } from '@/components/MenuRow';
import type { FactVersion } from '@/domain/analysis/evidence/readFactVersion';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { formatFactCard } from './formatEvidenceCards';

/** The content of one event, except its people and citations. */
export function FactCard({ version }: { readonly version: FactVersion }): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const { date, place, mainFields, moreFields } = formatFactCard(version);

  return (
    <RowGroup>
      <MenuRow
        icon="calendar-clear-outline"
        title={date}
        titleColor={version.event.dateText ? 'onSurface' : 'caption'}
      />
      {place !== '' && (
        <MenuRow
          icon="location-outline"
          title={place}
          onPress={() => navigation.push('Place', { name: place })}
        />
      )}
      {mainFields.length > 0 && <FieldList fields={mainFields} />}
      {moreFields.length > 0 && <FieldList title={t('moreDetails')} fields={moreFields} />}
    </RowGroup>
  );
}
