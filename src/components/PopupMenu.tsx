import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { useOverlay } from '@/hooks/useOverlay';
import {
  CARD_RADIUS,
  FLOATING_SHADOW,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
} from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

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
  const borderColor = usePalette().floatingBorder;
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
            contentStyle={[styles.menu, { borderColor }]}
            onDismiss={closeMenu}
          >
            <View role="menu">
              {items.map(({ label, icon, onPress }) => (
                <MenuItem
                  key={label}
                  label={label}
                  icon={icon}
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

/** Its label wraps. Paper's `Menu.Item` has a fixed height and truncates a label to one line. */
function MenuItem({ label, icon, onPress }: PopupMenuItem): ReactNode {
  return (
    <Touchable role="menuitem" aria-label={label} onPress={onPress} style={styles.item}>
      <Icon name={icon} size={24} color="onSurfaceVariant" />
      <AppText
        variant="rowTitle"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  menuContainer: { position: 'absolute', bottom: 0, width: '100%' },
  menuAnchor: { height: 1 },
  menu: { borderRadius: CARD_RADIUS, borderWidth: 1, boxShadow: FLOATING_SHADOW },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: 280,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, fontWeight: '400' },
});
