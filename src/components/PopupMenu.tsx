import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { useOverlay } from '@/hooks/useOverlay';
import { CARD_RADIUS, FLOATING_SHADOW, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { createPaperIcon, type IconName } from './Icon';

export interface PopupMenuItem {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: () => void;
}

interface PopupMenuProps {
  readonly items: readonly PopupMenuItem[];
  readonly renderButton: (openMenu: () => void) => ReactNode;
}

export function PopupMenu({ items, renderButton }: PopupMenuProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  useOverlay(isOpen);
  // Paper adds another back button listener whenever one of these changes while the menu opens.
  const closeMenu = useCallback(() => setIsOpen(false), []);
  const menuAnchor = useMemo(() => <View style={styles.menuAnchor} />, []);
  return (
    <View>
      {renderButton(() => setIsOpen(true))}
      {/* A Paper menu that is opened during its closing animation stays hidden, so each is new. */}
      {isOpen && (
        <View style={styles.menuContainer}>
          <Menu
            visible
            mode="flat"
            anchor={menuAnchor}
            overlayAccessibilityLabel={t('actions.close')}
            contentStyle={[styles.menu, { borderColor: palette.outlineVariant }]}
            onDismiss={closeMenu}
          >
            <View role="menu">
              {items.map(({ label, icon, onPress }) => (
                <Menu.Item
                  key={label}
                  title={label}
                  titleMaxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                  accessibilityLabel={label}
                  leadingIcon={createPaperIcon(icon)}
                  onPress={() => {
                    closeMenu();
                    onPress();
                  }}
                />
              ))}
            </View>
          </Menu>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menuContainer: { position: 'absolute', bottom: 0, width: '100%' },
  menuAnchor: { height: 1 },
  menu: { borderRadius: CARD_RADIUS, borderWidth: 1, boxShadow: FLOATING_SHADOW },
});
