import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Anniversary } from '@/domain/analysis/anniversaries/Anniversary';
import type { GedEvent, Person } from '@/domain/model/records';
import { useRelationshipToHome } from '@/hooks/useRelationshipToHome';
import type { AnniversaryText } from '@/i18n/format/formatAnniversary';
import { formatHomeRelationship } from '@/i18n/format/formatHomeRelationship';
import { formatShortName } from '@/i18n/format/formatNames';
import { DETAIL_SEPARATOR } from '@/i18n/format/formatText';

import { AppText } from '../AppText';
import { EventIcon } from './EventIcon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

interface AnniversaryRowProps {
  readonly anniversary: Anniversary;
  readonly text: AnniversaryText;
  readonly onPress: (event: GedEvent) => void;
}

export function AnniversaryRow({ anniversary, text, onPress }: AnniversaryRowProps): ReactNode {
  const { event, isCelebrated, closestPerson } = anniversary;
  const isBirthday = isCelebrated && event.type === 'BIRT';
  const subtitle = (
    <>
      {text.details}
      {closestPerson && (
        <RelationshipText
          person={closestPerson}
          hasName={event.owner.kind === 'family'}
          hasSeparator={text.details !== ''}
        />
      )}
    </>
  );
  return (
    <ListRow
      leading={
        isBirthday ? <IconTile icon="gift-outline" color="birth" /> : <EventIcon event={event} />
      }
      title={text.title}
      subtitle={subtitle}
      onPress={() => onPress(event)}
    />
  );
}

interface RelationshipTextProps {
  readonly person: Person;
  /** The text names the person, to tell two partners apart. */
  readonly hasName: boolean;
  readonly hasSeparator: boolean;
}

function RelationshipText({ person, hasName, hasSeparator }: RelationshipTextProps): ReactNode {
  const { t } = useTranslation();
  const relationship = useRelationshipToHome(person);
  if (!relationship) return null;
  const value = formatHomeRelationship(relationship);
  return (
    <>
      {hasSeparator && DETAIL_SEPARATOR}
      <AppText variant="caption" color="primary">
        {hasName ? t('labeledValue', { label: formatShortName(person), value }) : value}
      </AppText>
    </>
  );
}
