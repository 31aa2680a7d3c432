import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { AssociationRow } from '@/components/evidence/AssociationRow';
import { createFields, FieldList } from '@/components/evidence/FieldList';
import { MenuRow } from '@/components/MenuRow';
import type { FactVersion } from '@/domain/analysis/evidence/readEventEvidence';
import { getEventDate } from '@/domain/model/events';
import { normalizePlaceName } from '@/domain/text/placeNames';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';

/** The content of one event: date, place, cause, address, notes and associated people. */
export function FactCard({ version }: { readonly version: FactVersion }): ReactNode {
  const { t } = useTranslation('sources');
  const navigation = useAppNavigation();
  const { event, associations } = version;
  const placeName = normalizePlaceName(event.place);
  const isTypeInHeading = event.typeDescription === formatEventType(event);
  const fields = createFields([
    ['description', event.value],
    ['description', isTypeInHeading ? null : event.typeDescription],
    ['cause', version.cause],
    ['address', version.address],
    ['agency', version.agency],
    ['note', version.notes],
    ['webAddress', version.webAddresses],
  ]);

  return (
    <RowGroup>
      <MenuRow
        icon="calendar-clear-outline"
        title={formatDate(getEventDate(event)) || t('evidence.noDate')}
        titleColor={event.dateText ? 'onSurface' : 'caption'}
      />
      {placeName !== '' && (
        <MenuRow
          icon="location-outline"
          title={placeName}
          onPress={() => navigation.push('Place', { name: placeName })}
        />
      )}
      {fields.length > 0 && <FieldList fields={fields} />}
      {associations.map((association, index) => (
        <AssociationRow key={index} association={association} />
      ))}
    </RowGroup>
  );
}
