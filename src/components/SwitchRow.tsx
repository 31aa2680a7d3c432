import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { usePalette } from '@/theme/themes';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch aria-label={title} value={value} onValueChange={onChange} color={palette.gold} />
      }
    />
  );
}
