import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { CardSegment } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Section } from '@/components/Section';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { MatchGroups } from '@/domain/analysis/search/filterPeople';
import { formatNumber } from '@/i18n/format/formatText';

import { buildMatchRows, type GroupName, type MatchRow } from './buildMatchRows';
import { PersonMatchRow, PlaceMatchRow } from './MatchRows';

const NO_GROUP_NAMES: readonly GroupName[] = [];

interface MatchGroupListProps {
  readonly groups: MatchGroups;
  readonly words: readonly string[];
  /** A place opens with it. */
  readonly scope: PersonScope;
  /** A new value collapses the groups, and returns to the first row. */
  readonly resetKey: string;
}

/** The results of the broader search, under Names, Places, and In facts and notes. */
export function MatchGroupList({ groups, words, scope, resetKey }: MatchGroupListProps): ReactNode {
  const { t } = useTranslation('people');
  const [expansion, setExpansion] = useState({ resetKey, groupNames: NO_GROUP_NAMES });
  const expandedNames = expansion.resetKey === resetKey ? expansion.groupNames : NO_GROUP_NAMES;
  const rows = useMemo(() => buildMatchRows(groups, expandedNames), [groups, expandedNames]);
  const firstFactIndex = rows.length - groups.facts.length;

  const renderRow = useCallback<ListRenderItem<MatchRow>>(
    ({ item: row, index }) => {
      if (row.kind === 'header') {
        const title = t(`broader.groups.${row.groupName}`);
        return (
          <View style={[styles.header, index > 0 && styles.laterHeader]}>
            <Section title={title} detail={formatNumber(row.matchCount)} />
          </View>
        );
      }
      const isLast = (rows[index + 1]?.kind ?? 'header') === 'header';
      return (
        <CardSegment isFirst={rows[index - 1]?.kind === 'header'} isLast={isLast}>
          {row.kind === 'place' && <PlaceMatchRow match={row} words={words} scope={scope} />}
          {row.kind === 'person' && (
            <PersonMatchRow
              person={row}
              words={words}
              explainMatch={groups.explainMatch}
              isNameMatch={index < firstFactIndex}
            />
          )}
          {row.kind === 'showAll' && (
            <AppButton
              mode="text"
              label={t('broader.showAll', { count: row.matchCount })}
              onPress={() =>
                setExpansion({ resetKey, groupNames: [...expandedNames, row.groupName] })
              }
            />
          )}
        </CardSegment>
      );
    },
    [t, rows, words, scope, groups, firstFactIndex, resetKey, expandedNames],
  );

  return <PagedList data={rows} renderItem={renderRow} resetKey={resetKey} />;
}

const styles = StyleSheet.create({
  header: { paddingVertical: 8 },
  laterHeader: { paddingTop: 20 },
});
