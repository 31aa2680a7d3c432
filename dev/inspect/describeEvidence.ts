import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import { readCitation } from '@/domain/analysis/evidence/readCitation';
import { readEventEvidence } from '@/domain/analysis/evidence/readEventEvidence';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedEvent } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import type { AssociationTexts } from '@/i18n/format/formatAssociation';
import type { CardFields, Field } from '@/i18n/format/formatDetails';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { buildEventRows, type EvidenceRow } from '@/screens/evidence/buildEvidenceRows';
import { formatCitationCard, formatFactCard } from '@/screens/evidence/formatEvidenceCards';

type OptionalText = string | null | undefined;

/** Returns the non-empty lines of `texts`, indented by one level. */
export function indentLines(texts: readonly OptionalText[]): string[] {
  const lines = texts.flatMap((text) => text?.split('\n') ?? []);
  return lines.filter((line) => line !== '').map((line) => `  ${line}`);
}

/** Returns `title` above the indented `texts`, and nothing without any. */
export function describeSection(title: string, texts: readonly OptionalText[]): string[] {
  const lines = indentLines(texts);
  return lines.length > 0 ? [title, ...lines] : [];
}

export function describeField({ label, text, qualifiers }: Field): string[] {
  return [text === '' ? label : `${label}: ${text}`, ...indentLines(qualifiers)];
}

export function describeAssociation({ title, subtitle }: AssociationTexts): string {
  return joinDetails([title, subtitle]);
}

/** Returns the text of the Evidence screen for `event`. */
export function describeEvent(tree: FamilyTree, event: GedEvent): string[] {
  const associations = runTaskToCompletion(associationIndex.load(tree));
  return describeEvidenceRows(tree, buildEventRows(readEventEvidence(tree, event), associations));
}

export function describeEvidenceRows(tree: FamilyTree, rows: readonly EvidenceRow[]): string[] {
  return rows.flatMap((row) => {
    switch (row.kind) {
      case 'heading':
        return joinDetails([row.title, row.detail]);
      case 'fact': {
        const card = formatFactCard(row.version);
        return [joinDetails([card.date, card.place]), ...describeCardFields(card)];
      }
      case 'people':
        return indentLines(row.people.map(describeAssociation));
      case 'citation': {
        const card = formatCitationCard(readCitation(tree, row.node));
        const title = joinDetails([card.title, card.author, card.quality]);
        return indentLines([title, ...indentLines(describeCardFields(card))]);
      }
      case 'uncited':
        return indentLines([i18n.t('sources:evidence.uncited.title')]);
    }
  });
}

function describeCardFields({ mainFields, moreFields }: CardFields): string[] {
  return [
    ...mainFields.flatMap(describeField),
    ...describeSection(i18n.t('sources:moreDetails'), moreFields.flatMap(describeField)),
  ];
}
