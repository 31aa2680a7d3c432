import { createDateKey } from '@/domain/model/GedDate';

/** The date at which the clock of `createTestServices` starts. */
export const TODAY_KEY = createDateKey(2026, 6, 15);
