import { z } from 'zod';

import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';

import { treeOptionsSchema } from './treeOptions';

// Storage format 1. Backup files hold the same records, and every later release must read both.
export const STORAGE_FORMAT_VERSION = 1;

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

const timestampSchema = z.iso.datetime();

const fingerprintSchema: z.ZodType<PersonFingerprint> = z.object({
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
});

const annotationSchema = z.object({ id: z.string(), fileHash: z.string(), fileName: z.string() });

const personAnnotationSchema = annotationSchema.extend({
  xref: z.string(),
  fingerprint: fingerprintSchema,
});

export const bookmarkSchema = personAnnotationSchema.extend({ createdAt: timestampSchema });

// `text` has no maximum here: merging two versions of a note can exceed the editor's limit.
export const userNoteSchema = personAnnotationSchema.extend({
  text: z.string(),
  updatedAt: timestampSchema,
});

export const homePersonSchema = personAnnotationSchema.extend({ createdAt: timestampSchema });

export const dismissedDuplicateSchema = annotationSchema.extend({
  xrefA: z.string(),
  xrefB: z.string(),
  fingerprintA: fingerprintSchema,
  fingerprintB: fingerprintSchema,
});

export const annotationsSchema = z.object({
  notes: z.array(userNoteSchema),
  bookmarks: z.array(bookmarkSchema),
  dismissedDuplicates: z.array(dismissedDuplicateSchema),
  homePeople: z.array(homePersonSchema),
});

export const recentFileSchema = z.object({
  /** Equal to `contentHash`. */
  id: z.string(),
  contentHash: z.string(),
  fileName: z.string(),
  /** The path of the imported copy, relative to the app's storage. */
  sourceUri: z.string(),
  version: z.string(),
  personCount: z.int().nonnegative(),
  familyCount: z.int().nonnegative(),
  openedAt: timestampSchema,
  lastError: z.string().nullable(),
});

// In the two schemas below a field is absent until it is set, so records merge field by field.
export const settingsSchema = z.object({
  id: z.string(),
  theme: z.enum(THEME_SETTINGS).optional(),
  lastFileId: z.string().nullable().optional(),
  ...treeOptionsSchema.partial().shape,
});

export const filePreferencesSchema = z.object({
  /** The file's content hash. */
  id: z.string(),
  lastFocusXref: z.string().optional(),
  /** Null when the encoding is detected. */
  chosenEncoding: z.string().nullable().optional(),
  isEncodingNoticeDismissed: z.boolean().optional(),
  isHomePersonSuggestionDismissed: z.boolean().optional(),
  /** Set once the search for the file's carry-over offer has started. */
  isCarryOverOfferClosed: z.boolean().optional(),
  /** The xrefs that the user chose for people of other files, keyed by `getPersonRecordId`. */
  assignedXrefs: z.record(z.string(), z.string()).optional(),
});

export type Annotation = z.infer<typeof annotationSchema>;
export type PersonAnnotation = z.infer<typeof personAnnotationSchema>;
export type Bookmark = z.infer<typeof bookmarkSchema>;
export type UserNote = z.infer<typeof userNoteSchema>;
export type HomePerson = z.infer<typeof homePersonSchema>;
export type DismissedDuplicate = z.infer<typeof dismissedDuplicateSchema>;
export type Annotations = z.infer<typeof annotationsSchema>;
export type RecentFile = z.infer<typeof recentFileSchema>;
export type StoredSettings = z.infer<typeof settingsSchema>;
export type FilePreferences = z.infer<typeof filePreferencesSchema>;
