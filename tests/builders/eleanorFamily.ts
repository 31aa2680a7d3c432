import type { TreeSpec } from './buildGedcomText';

/** Eleanor is the initial focus. Her daughter Ruth is living. */
export const ELEANOR_FAMILY: TreeSpec = {
  people: {
    eleanor: { name: 'Eleanor /Ashby/', sex: 'F', birthDate: '1904', deathDate: '1989' },
    thomas: {
      name: 'Thomas /Ashby/',
      sex: 'M',
      birthDate: '1875',
      birthPlace: 'Ludlow',
      deathDate: '1948',
    },
    helene: { name: 'Hélène /Marchand/', sex: 'F', deathDate: '1961', lines: ['2 SOUR Register'] },
    samuel: { name: 'Samuel /Ashby/', sex: 'M', birthDate: '1848', deathDate: '1911' },
    ruth: { name: 'Ruth /Okafor/', sex: 'F', birthDate: '1941', birthPlace: 'Bristol' },
  },
  families: [
    { husband: 'thomas', wife: 'helene', children: ['eleanor'] },
    { husband: 'samuel', children: ['thomas'] },
    { wife: 'eleanor', children: ['ruth'] },
  ],
};
