import { z } from 'zod';

import {
  RELATIVE_ROLES,
  type PersonFingerprint,
} from '@/domain/analysis/matching/PersonFingerprint';

const relativeSchema = z.object({
  role: z.enum(RELATIVE_ROLES),
  fullName: z.string(),
  birthDate: z.string().optional(),
  deathDate: z.string().optional(),
});

const unchangedRecordSchema = z.object({
  checksum: z.number(),
  namesakesChecksum: z.number(),
  personCount: z.number(),
  sampledNameKeys: z.array(z.string()),
});

/** A fingerprint of format 1 must stay valid, so a new field is optional. */
export const fingerprintSchema: z.ZodType<PersonFingerprint> = z.object({
  uids: z.array(z.string()),
  fullName: z.string(),
  givenName: z.string(),
  surname: z.string(),
  sex: z.enum(['M', 'F', 'U']),
  birthDate: z.string().nullable(),
  deathDate: z.string().nullable(),
  baptismDate: z.string().nullable(),
  burialDate: z.string().nullable(),
  parentNames: z.array(z.string()),
  spouseNames: z.array(z.string()),
  namesakeOverlap: z.enum(['date', 'relative', 'none']),
  relatives: z.array(relativeSchema).optional(),
  namesakePoints: z.number().optional(),
  relativeUid: z.string().optional(),
  unchangedRecord: unchangedRecordSchema.optional(),
  source: z.string().optional(),
});
