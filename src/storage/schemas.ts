import { z } from 'zod';

import { fingerprintSchema } from './fingerprintSchema';
import { LANGUAGE_SETTINGS } from './languages';
import { PAPERS } from './printPapers';
import { treeOptionsSchema } from './treeOptions';

/** An optional field or a new key needs no new version. See docs/storage.md. */
export const STORAGE_FORMAT_VERSION = 2;

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export const timestampSchema = z.iso.datetime();

// A deleted annotation stays as a tombstone, so that an older backup does not add it again.
const flagSchema = z.object({ isSet: z.boolean(), updatedAt: timestampSchema });
// `text` has no maximum here: merging two notes can exceed the editor's limit.
const noteSchema = z.object({ text: z.string(), updatedAt: timestampSchema });

/** One person with all of their annotations and links, so that one write changes them together. */
export const annotatedPersonSchema = z.object({
  id: z.string(),
  fingerprint: fingerprintSchema,
  /** The xref in each file, by file key. Null where the user skipped or removed the link. */
  links: z.record(z.string(), z.string().nullable()),
  note: noteSchema.optional(),
  bookmark: flagSchema.optional(),
  home: flagSchema.optional(),
  /** Keyed by the other person's id. Only one of the two people holds the flag. */
  dismissedPairs: z.record(z.string(), flagSchema).optional(),
  /** The ids of the records that this one has absorbed, and so supersedes. */
  mergedIds: z.array(z.string()).optional(),
  /** The fingerprint before the link to `fileKey` replaced it. Removing that link restores it. */
  beforeLink: z.object({ fileKey: z.string(), fingerprint: fingerprintSchema }).optional(),
  hasManualLink: z.boolean().optional(),
});

/** Describes a file that was opened, also after its row and its copy are gone. */
export const knownFileSchema = z.object({
  /** The file key. */
  id: z.string(),
  fileName: z.string(),
  // Format 1 did not store these two for a file that was no longer recent.
  personCount: z.int().nonnegative().optional(),
  addedAt: timestampSchema.optional(),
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
  /** Set from the user's removal until the copy is deleted. Only this flag permits the deletion. */
  isRemoved: z.boolean().optional(),
});

// In the two schemas below a field is absent until it is set, so records merge field by field.
export const settingsSchema = z.object({
  id: z.string(),
  theme: z.enum(THEME_SETTINGS).optional(),
  language: z.enum(LANGUAGE_SETTINGS).optional(),
  lastFileId: z.string().nullable().optional(),
  printPaper: z.enum(PAPERS).optional(),
  ...treeOptionsSchema.partial().shape,
});

export const filePreferencesSchema = z.object({
  /** The file's content hash. */
  id: z.string(),
  lastFocusXref: z.string().optional(),
  /** The people whose details were opened, the most recent first. */
  recentlyViewedXrefs: z.array(z.string()).optional(),
  /** Null when the encoding is detected. */
  chosenEncoding: z.string().nullable().optional(),
  isEncodingNoticeDismissed: z.boolean().optional(),
  isMediaNoticeDismissed: z.boolean().optional(),
  isHomePersonSuggestionDismissed: z.boolean().optional(),
  /** Set once the user has answered the file's carry-over offer. */
  isCarryOverOfferClosed: z.boolean().optional(),
  /** Written only by format 1: the xrefs that the user chose, keyed by `<hash>:<xref>`. */
  assignedXrefs: z.record(z.string(), z.string()).optional(),
});

const chosenTownSchema = z.object({
  fullName: z.string(),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export const placeChoiceSchema = z.object({
  /** The folded place name. */
  id: z.string(),
  // `automatic` is the tombstone of an undone choice.
  choice: z.union([
    z.object({ kind: z.literal('town'), town: chosenTownSchema }),
    z.object({ kind: z.literal('removed') }),
    z.object({ kind: z.literal('automatic') }),
  ]),
  updatedAt: timestampSchema,
});

export type Flag = z.infer<typeof flagSchema>;
export type Note = z.infer<typeof noteSchema>;
export type AnnotatedPerson = z.infer<typeof annotatedPersonSchema>;
export type KnownFile = z.infer<typeof knownFileSchema>;
export type RecentFile = z.infer<typeof recentFileSchema>;
export type StoredSettings = z.infer<typeof settingsSchema>;
export type FilePreferences = z.infer<typeof filePreferencesSchema>;
export type StoredPlaceChoice = z.infer<typeof placeChoiceSchema>;
