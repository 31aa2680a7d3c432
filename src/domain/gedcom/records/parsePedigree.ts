import type { Pedigree } from '../../model/records';

/** Parses a PEDI, _PEDI, _FREL or _MREL value. Returns null for one that states no type. */
export function parsePedigree(value: string): Pedigree | null {
  const type = value.toLowerCase();
  if (type === '' || type === 'unknown') return null;
  if (type === 'natural' || type === 'birth' || type === 'biological') return 'birth';
  if (type.startsWith('adopt')) return 'adopted';
  if (type.startsWith('foster')) return 'foster';
  return type.startsWith('step') ? 'step' : 'other';
}
