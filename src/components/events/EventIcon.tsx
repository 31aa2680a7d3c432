import type { ReactNode } from 'react';

import { getEventCategory } from '@/domain/model/events';
import type { GedEvent } from '@/domain/model/records';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

const ICONS_BY_TYPE: Partial<Record<string, IconName>> = {
  BIRT: 'sunny-outline',
  MARR: 'heart-outline',
  DEAT: 'moon-outline',
  CHR: 'water-outline',
  BAPM: 'water-outline',
  BURI: 'flower-outline',
  CREM: 'flower-outline',
  DIV: 'heart-dislike-outline',
  RESI: 'home-outline',
  CENS: 'clipboard-outline',
  OCCU: 'briefcase-outline',
  EDUC: 'school-outline',
  GRAD: 'school-outline',
  EMIG: 'boat-outline',
  IMMI: 'boat-outline',
  TITL: 'ribbon-outline',
  TITLE_OF_NOBILITY: 'ribbon-outline',
  FUNERAL: 'flower-outline',
  CAUSE_OF_DEATH: 'medkit-outline',
  MEDICAL: 'medkit-outline',
  MILITARY_SERVICE: 'shield-outline',
  EMPLOYMENT: 'briefcase-outline',
  DEGREE: 'school-outline',
  OBITUARY: 'newspaper-outline',
  ANUL: 'heart-dislike-outline',
  SEPARATION: 'heart-dislike-outline',
  WILL: 'document-text-outline',
  PROB: 'document-text-outline',
};

interface EventIconProps {
  readonly event: GedEvent;
  readonly size?: number;
}

export function EventIcon({ event, size }: EventIconProps): ReactNode {
  const icon = ICONS_BY_TYPE[event.type] ?? 'flag-outline';
  return <IconTile icon={icon} color={getEventCategory(event)} size={size} />;
}
