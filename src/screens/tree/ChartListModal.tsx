import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { FullScreenModal } from '@/components/FullScreenModal';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/people/PersonRow';
import type { ChartNode } from '@/domain/layout/Chart';
import type { Person } from '@/domain/model/records';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';

import { getNodeAccessibilityProps, type NodeActions } from './canvas/nodeAccessibility';
import { formatRelation } from './formatNodeLabel';

interface ChartListModalProps<Node extends ChartNode> {
  readonly title: string;
  readonly message?: string;
  readonly nodes: readonly Node[];
  readonly focusPerson: Person;
  /** Returns the `reason` of the `PersonRow` of `node`. */
  readonly formatReason?: (node: Node) => string;
  readonly actions: NodeActions;
  readonly onDismiss: () => void;
}

/** Lists chart nodes with their actions, which lets a screen reader reach those off the screen. */
export function ChartListModal<Node extends ChartNode>({
  title,
  message,
  nodes,
  focusPerson,
  formatReason,
  actions,
  onDismiss,
}: ChartListModalProps<Node>): ReactNode {
  const rowActions: NodeActions = {
    activateNode(node) {
      onDismiss();
      actions.activateNode(node);
    },
    openDetails(node) {
      onDismiss();
      actions.openDetails(node);
    },
  };

  function renderRow({ item: node, index }: { item: Node; index: number }): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === nodes.length - 1}>
        <PersonRow
          person={node.person}
          subtitle={joinDetails([formatLifeSpan(node.person), formatRelation(node, focusPerson)])}
          hasRole
          reason={formatReason?.(node)}
          onPress={() => rowActions.activateNode(node)}
          {...getNodeAccessibilityProps(node, rowActions)}
        />
      </CardSegment>
    );
  }

  return (
    <FullScreenModal title={title} onDismiss={onDismiss}>
      <PagedList
        data={nodes}
        renderItem={renderRow}
        header={message !== undefined && <AppText style={styles.message}>{message}</AppText>}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 12 },
});
