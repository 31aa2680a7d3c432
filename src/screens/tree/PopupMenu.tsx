import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import { createPaperIcon, type IconName } from '@/components/Icon';
import { CARD_RADIUS, FLOATING_SHADOW } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

export interface PopupMenuItem {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
}

interface PopupMenuProps {
  readonly items: readonly PopupMenuItem[];
  readonly renderAnchor: (openMenu: () => void) => ReactNode;
}

export function PopupMenu({ items, renderAnchor }: PopupMenuProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Menu
      visible={isOpen}
      mode="flat"
      anchor={renderAnchor(() => setIsOpen(true))}
      anchorPosition="bottom"
      overlayAccessibilityLabel={t('actions.close')}
      contentStyle={[styles.menu, { borderColor: palette.outlineVariant }]}
      onDismiss={() => setIsOpen(false)}
    >
      {items.map(({ label, icon, onPress }) => (
        <Menu.Item
          key={label}
          title={label}
          leadingIcon={createPaperIcon(icon)}
          onPress={() => {
            setIsOpen(false);
            onPress();
          }}
        />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: CARD_RADIUS, borderWidth: 1, boxShadow: FLOATING_SHADOW },
});
