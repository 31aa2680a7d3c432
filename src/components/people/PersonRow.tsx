import { Fragment, type ReactNode } from 'react';

import { getBirthPlace } from '@/domain/model/events';
import type { Person } from '@/domain/model/records';
import { useRelationshipToHome } from '@/hooks/useRelationshipToHome';
import {
  formatHomeRelationship,
  formatYourRelationship,
} from '@/i18n/format/formatHomeRelationship';
import { formatLifeSpanOrKin } from '@/i18n/format/formatLifeSpanOrKin';
import { DETAIL_SEPARATOR, formatPersonName, formatShortPlace } from '@/i18n/format/formatText';

import { AppText } from '../AppText';
import { ListRow, type ListRowProps } from '../ListRow';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps extends Partial<Omit<ListRowProps, 'leading'>> {
  readonly person: Person;
  /** Whether `subtitle` relates the person to somebody else, which needs "Your uncle" for "Uncle". */
  readonly hasRole?: boolean;
  /** Adds the birthplace to `subtitle`, unless a relationship takes that space. */
  readonly hasBirthplace?: boolean;
  /** Further text below `subtitle`. */
  readonly detail?: ReactNode;
  /** A highlighted last line with the reason why the person is listed. */
  readonly reason?: string;
}

/**
 * A row with the person's avatar, and in gold their relationship to the home person. `title` and
 * `subtitle` default to the name, and the life span or else a close relative.
 */
export function PersonRow({
  person,
  title = formatPersonName(person),
  subtitle = formatLifeSpanOrKin(person),
  hasBirthplace = false,
  hasRole = false,
  detail,
  reason,
  ...rowProps
}: PersonRowProps): ReactNode {
  const relationship = useRelationshipToHome(person);
  const formatRelationship = hasRole ? formatYourRelationship : formatHomeRelationship;
  const relationshipText = relationship && <GoldText text={formatRelationship(relationship)} />;
  const birthplace = hasBirthplace && !relationship && formatShortPlace(getBirthPlace(person));
  const firstLine = joinNodes([subtitle, birthplace, relationshipText], DETAIL_SEPARATOR);
  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={title}
      subtitle={joinNodes([firstLine, detail, reason && <GoldText text={reason} />], '\n')}
      {...rowProps}
    />
  );
}

function GoldText({ text }: { readonly text: string }): ReactNode {
  return (
    <AppText variant="caption" color="primary">
      {text}
    </AppText>
  );
}

/** Skips the empty `nodes`, and returns null if all are empty. */
function joinNodes(nodes: readonly ReactNode[], separator: string): ReactNode {
  const parts = nodes.filter(Boolean);
  if (parts.length <= 1) return parts[0] ?? null;
  return parts.map((part, index) => (
    <Fragment key={index}>
      {index > 0 && separator}
      {part}
    </Fragment>
  ));
}
