import { z } from 'zod';

import { DEFAULT_DEPTH } from '@/domain/layout/familyChart/FamilyChart';
import {
  DEFAULT_FAN_GENERATION_COUNT,
  FAN_GENERATION_COUNTS,
} from '@/domain/layout/fanChart/FanChart';

export const TREE_VIEW_KINDS = [
  'family',
  'pedigree',
  'fan',
  'descendants',
  'fatherLine',
  'motherLine',
] as const;

export const FAN_COLOR_MODES = ['line', 'sex', 'birthplace', 'sources'] as const;

/** The inclusive limits of each option that counts generations. */
export const GENERATION_RANGES = {
  generationsUp: { min: 1, max: 6 },
  generationsDown: { min: 0, max: 5 },
  pedigreeGenerationCount: { min: 1, max: 8 },
  fanGenerationCount: {
    min: Math.min(...FAN_GENERATION_COUNTS),
    max: Math.max(...FAN_GENERATION_COUNTS),
  },
} as const;

export type GenerationOption = keyof typeof GENERATION_RANGES;

function createGenerationSchema(option: GenerationOption): z.ZodInt {
  const { min, max } = GENERATION_RANGES[option];
  return z.int().min(min).max(max);
}

/** The Tree tab's view, and the options of every view. They are fields of the settings. */
export const treeOptionsSchema = z.object({
  treeView: z.enum(TREE_VIEW_KINDS),
  generationsUp: createGenerationSchema('generationsUp'),
  generationsDown: createGenerationSchema('generationsDown'),
  pedigreeGenerationCount: createGenerationSchema('pedigreeGenerationCount'),
  showsAncestorNumbers: z.boolean(),
  fanGenerationCount: z.literal(FAN_GENERATION_COUNTS),
  fanColorMode: z.enum(FAN_COLOR_MODES),
  isGestureHintDismissed: z.boolean(),
});

export type TreeOptions = z.infer<typeof treeOptionsSchema>;
export type TreeViewKind = TreeOptions['treeView'];
export type FanColorMode = TreeOptions['fanColorMode'];

export const DEFAULT_TREE_OPTIONS: TreeOptions = {
  treeView: 'family',
  ...DEFAULT_DEPTH,
  pedigreeGenerationCount: 3,
  showsAncestorNumbers: false,
  fanGenerationCount: DEFAULT_FAN_GENERATION_COUNT,
  fanColorMode: 'line',
  isGestureHintDismissed: false,
};
