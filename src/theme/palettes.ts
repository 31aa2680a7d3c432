export interface Palette {
  readonly background: string;
  readonly navigationBar: string;
  readonly surface: string;
  readonly surfaceBorder: string;
  /** The border of a raised surface, whose shadow the dark theme hardly shows. */
  readonly floatingBorder: string;
  readonly surfaceVariant: string;
  readonly outlineVariant: string;
  readonly outline: string;
  readonly onSurface: string;
  readonly onSurfaceVariant: string;
  readonly caption: string;
  readonly primary: string;
  readonly primaryContainer: string;
  /** Fills, such as the primary button and chart bars. Text and icons use `primary`. */
  readonly gold: string;
  readonly onGold: string;
  /** Lines that carry meaning, such as the focus outline. They need a contrast of 3:1. */
  readonly goldLine: string;
  readonly error: string;
  readonly success: string;
  readonly warning: string;
  readonly male: string;
  readonly female: string;
  readonly unknownSex: string;
  /** The top of a chart node: the sex colour over the surface, 22% in dark and 11% in light. */
  readonly maleTint: string;
  readonly femaleTint: string;
  readonly unknownSexTint: string;
  readonly birth: string;
  readonly marriage: string;
  readonly death: string;
  readonly other: string;
  /** Tell the groups of a chart apart, and have no meaning of their own. */
  readonly category1: string;
  readonly category2: string;
  readonly category3: string;
  readonly category4: string;
  readonly category5: string;
  readonly sea: string;
  readonly land: string;
  /** Also borders. */
  readonly coast: string;
  readonly river: string;
}

export type ColorRole = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0A1628',
  navigationBar: '#0F2038',
  surface: '#1A2F4A',
  surfaceBorder: '#243A57',
  floatingBorder: '#3A5578',
  surfaceVariant: '#243C5C',
  outlineVariant: '#2A3F5A',
  outline: '#5B7699',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#B8C5D6',
  caption: '#93A7BD',
  primary: '#D4AF37',
  primaryContainer: '#3A3A2E',
  gold: '#D4AF37',
  onGold: '#0A1628',
  goldLine: '#D4AF37',
  error: '#FF8A80',
  success: '#5CC887',
  warning: '#F5A742',
  male: '#6AA9E9',
  female: '#EE7BAE',
  unknownSex: '#93A1B5',
  maleTint: '#2C4A6D',
  femaleTint: '#494060',
  unknownSexTint: '#354862',
  birth: '#5CC887',
  marriage: '#B79CF2',
  death: '#9AA7B8',
  other: '#F5A742',
  category1: '#6AA9E9',
  category2: '#5CC887',
  category3: '#EE7BAE',
  category4: '#F5A742',
  category5: '#B79CF2',
  sea: '#0C1B31',
  land: '#213855',
  coast: '#3A5578',
  river: '#142741',
};

/** Home's family card, which uses `DARK_PALETTE` in both themes. */
export const FAMILY_CARD_GRADIENT = ['#1F3B63', '#0F2038'] as const;

export const LIGHT_PALETTE: Palette = {
  background: '#F8F5EE',
  navigationBar: '#F1ECE0',
  surface: '#FFFFFF',
  surfaceBorder: '#E8E2D2',
  floatingBorder: '#E8E2D2',
  surfaceVariant: '#EAE4D4',
  outlineVariant: '#E2DBC9',
  outline: '#7C8CA1',
  onSurface: '#0A1628',
  onSurfaceVariant: '#3E4F66',
  caption: '#56667C',
  primary: '#7A5C00',
  primaryContainer: '#F3E5B3',
  gold: '#D4AF37',
  onGold: '#0A1628',
  goldLine: '#AD8614',
  error: '#B3261E',
  success: '#1B7340',
  warning: '#9A5700',
  male: '#1F66B0',
  female: '#B82468',
  unknownSex: '#5F6E82',
  maleTint: '#E6EEF6',
  femaleTint: '#F7E7EE',
  unknownSexTint: '#EDEFF1',
  birth: '#1B7340',
  marriage: '#6B45C0',
  death: '#5A6675',
  other: '#9A5700',
  category1: '#1F66B0',
  category2: '#1B7340',
  category3: '#B82468',
  category4: '#9A5700',
  category5: '#6B45C0',
  sea: '#D5E1E6',
  land: '#F6F0DF',
  coast: '#BDB59C',
  river: '#BFD3DC',
};
