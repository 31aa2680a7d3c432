import type { ReactNode } from 'react';

import type { ColorRole } from '@/theme/palettes';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

interface MenuRowProps extends Omit<ListRowProps, 'leading'> {
  readonly icon: IconName;
  readonly iconColor?: ColorRole;
}

/** A row of icon, label and chevron. */
export function MenuRow({ icon, iconColor, ...rowProps }: MenuRowProps): ReactNode {
  return <ListRow leading={<IconTile icon={icon} color={iconColor} />} {...rowProps} />;
}
