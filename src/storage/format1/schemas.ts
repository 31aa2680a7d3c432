import { z } from 'zod';

import { fingerprintSchema } from '../fingerprintSchema';
import { timestampSchema } from '../schemas';

// Format 1 held a copy of each annotation for every file. Its other records are valid in format 2.

const annotationSchema = z.object({ id: z.string(), fileHash: z.string(), fileName: z.string() });

const personAnnotationSchema = annotationSchema.extend({
  xref: z.string(),
  fingerprint: fingerprintSchema,
});

/** A bookmark or a home person. */
export const markerSchema = personAnnotationSchema.extend({ createdAt: timestampSchema });

export const noteSchema = personAnnotationSchema.extend({
  text: z.string(),
  updatedAt: timestampSchema,
});

export const dismissedDuplicateSchema = annotationSchema.extend({
  xrefA: z.string(),
  xrefB: z.string(),
  fingerprintA: fingerprintSchema,
  fingerprintB: fingerprintSchema,
});

export const format1AnnotationsSchema = z.object({
  notes: z.array(noteSchema).readonly(),
  bookmarks: z.array(markerSchema).readonly(),
  dismissedDuplicates: z.array(dismissedDuplicateSchema).readonly(),
  homePeople: z.array(markerSchema).readonly(),
});

export type Format1PersonAnnotation = z.infer<typeof personAnnotationSchema>;
export type Format1Annotations = z.infer<typeof format1AnnotationsSchema>;
