import { parseArgs } from 'node:util';

import { z } from 'zod';

import { DEFAULT_EXPORT_OPTIONS } from '@/domain/export/planExport';
import { BRANCH_SCOPES } from '@/domain/export/selectBranch';
import { GedcomError } from '@/domain/gedcom/GedcomError';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { TEXT_ENCODINGS } from '@/domain/model/TextEncoding';
import { activateLanguage } from '@/i18n/i18n';
import { LANGUAGES } from '@/storage/languages';

import {
  exportBranch,
  summarizeRelationship,
  getPersonByXref,
  listDuplicates,
  listMatches,
  listQualityIssues,
  searchNames,
  summarizePerson,
  summarizeTree,
} from './commands';
import { describePerson } from './describePerson';
import { listMediaMatches } from './listMediaMatches';
import { listPlaceLocations } from './listPlaceLocations';
import { loadTree, readGedcomFile } from './loadTree';

const USAGE = `Usage: npm run -s inspect -- COMMAND FILE [--encoding NAME] [--language ${LANGUAGES.join('|')}]

  summary FILE
  people FILE [XREF...]
  person FILE XREF
  relationships FILE XREF_A:XREF_B...
  search FILE QUERY
  quality FILE
  duplicates FILE
  places FILE
  match FILE OTHER_FILE
  media ARCHIVE
  export FILE --root XREF [--scope ${BRANCH_SCOPES.join('|')}] [--depth COUNT] [--include-details]`;

const optionsSchema = z.object({
  encoding: z.enum(TEXT_ENCODINGS).optional(),
  language: z.enum(LANGUAGES).default('en'),
  root: z.string().optional(),
  scope: z.enum(BRANCH_SCOPES).default(DEFAULT_EXPORT_OPTIONS.scope),
  depth: z.coerce.number().default(DEFAULT_EXPORT_OPTIONS.depth),
  'include-details': z.boolean().default(DEFAULT_EXPORT_OPTIONS.includesDetails),
});

/** Returns bytes, which are printed as they are, or a value that is printed as JSON. */
type Command = (
  tree: FamilyTree,
  operands: string[],
  options: z.infer<typeof optionsSchema>,
  filePath: string,
) => object;

const COMMANDS: Record<string, Command> = {
  summary: summarizeTree,
  people: (tree, xrefs) =>
    (xrefs.length > 0 ? xrefs.map((xref) => getPersonByXref(tree, xref)) : tree.people).map(
      summarizePerson,
    ),
  person: (tree, [xref]) =>
    new TextEncoder().encode(`${describePerson(tree, getPersonByXref(tree, xref))}\n`),
  relationships: (tree, pairs) =>
    pairs.map((pair) => {
      const [xrefA, xrefB] = pair.split(/:(?=@)/);
      return summarizeRelationship(getPersonByXref(tree, xrefA), getPersonByXref(tree, xrefB));
    }),
  search: (tree, words) => searchNames(tree, words.join(' ')),
  quality: listQualityIssues,
  duplicates: listDuplicates,
  places: listPlaceLocations,
  match(tree, [otherFilePath], { encoding }) {
    if (!otherFilePath) throw new Error(USAGE);
    return listMatches(tree, loadTree(otherFilePath, encoding));
  },
  media: (tree, _operands, _options, filePath) =>
    listMediaMatches(tree, readGedcomFile(filePath).archive),
  export: (tree, _operands, { root, scope, depth, 'include-details': includesDetails }) =>
    exportBranch(tree, getPersonByXref(tree, root), { scope, depth, includesDetails }),
};

function runCommand(): object {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string' },
      language: { type: 'string' },
      root: { type: 'string' },
      scope: { type: 'string' },
      depth: { type: 'string' },
      'include-details': { type: 'boolean' },
    },
  });
  const [commandName = '', filePath, ...operands] = positionals;
  const command = COMMANDS[commandName];
  if (!command || !filePath) throw new Error(USAGE);
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  activateLanguage(options.data.language);
  return command(loadTree(filePath, options.data.encoding), operands, options.data, filePath);
}

try {
  const output = runCommand();
  if (output instanceof Uint8Array) process.stdout.write(output);
  else console.log(JSON.stringify(output, null, 2));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(error instanceof GedcomError ? `${error.code}: ${error.message}` : error.message);
  process.exitCode = 1;
}
