import { readEvidence, type Evidence } from './readEvidence';
import type { PersonName } from './readNames';
import { NAME_PIECES_BY_TAG } from '../../gedcom/nameTags';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, type GedNode } from '../../model/GedNode';
import type { Person } from '../../model/records';
import { splitFoldedWords } from '../../text/foldText';

export interface NameEvidence extends PersonName, Evidence {}

/** Adds its citations and details to each of `names`, which are all the names of `person`. */
export function readNameEvidence(
  tree: FamilyTree,
  person: Person,
  names: readonly PersonName[],
): NameEvidence[] {
  const nameNodes = new Set(names.map(({ node }) => node));
  return names.map((name) => {
    const values = [...findTypeNodes(name.node), ...findRepeatedPieces(name, person)];
    const structures = name.node.children.filter((child) => nameNodes.has(child));
    return { ...name, ...readEvidence(tree, name.node, { values, structures }) };
  });
}

/** Returns the nodes that give the name its kind. A PHRASE replaces the value of its TYPE. */
function findTypeNodes(nameNode: GedNode): GedNode[] {
  const typeNode = findChild(nameNode, 'TYPE');
  if (!typeNode) return [];
  const phraseNode = findChild(typeNode, 'PHRASE');
  if (!phraseNode) return [typeNode];
  return typeNode.value.trim() === 'OTHER' ? [typeNode, phraseNode] : [phraseNode];
}

/** Returns the given names, surnames and affixes whose words the name already shows. */
function findRepeatedPieces({ text, node }: PersonName, person: Person): GedNode[] {
  const shownWords = new Set(splitFoldedWords(`${text} ${person.fullName}`));
  return node.children.filter(
    ({ tag, value }) =>
      NAME_PIECES_BY_TAG.has(tag) && splitFoldedWords(value).every((word) => shownWords.has(word)),
  );
}
