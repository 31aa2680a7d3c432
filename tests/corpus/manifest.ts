import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const manifestEntrySchema = z.object({
  file: z.string(),
  actualEncoding: z.string().optional(),
  personCount: z.number(),
  familyCount: z.number(),
  samples: z
    .array(
      z.object({
        xref: z.string(),
        givenName: z.string(),
        surname: z.string(),
        birthYear: z.number().nullable(),
        deathYear: z.number().nullable(),
      }),
    )
    .default([]),
});

const relationshipPairSchema = z.object({
  xrefA: z.string(),
  xrefB: z.string(),
  distanceA: z.number().nullable(),
  distanceB: z.number().nullable(),
  tiedDistances: z.array(z.tuple([z.number(), z.number()])).optional(),
});

export type ManifestEntry = z.infer<typeof manifestEntrySchema>;
export type RelationshipPair = z.infer<typeof relationshipPairSchema>;

export function readManifest(directory: string) {
  return z.array(manifestEntrySchema).parse(readJson(path.join(directory, 'manifest.json')));
}

/** The pairs of `name.ged` are in the optional file `name-relationships.json` beside it. */
export function readRelationshipPairs(filePath: string) {
  const { dir, name } = path.parse(filePath);
  const pairsPath = path.join(dir, `${name}-relationships.json`);
  if (!existsSync(pairsPath)) return [];
  return z.object({ pairs: z.array(relationshipPairSchema) }).parse(readJson(pairsPath)).pairs;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
