import { commonTexts } from '@pergola/locale';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useContext, useState, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { IconButton } from './button';
import { Dialog } from './dialog';
import { IsInsideModalContext } from './dialog-window';
import { Icon, type IconSource } from './icon';
import { useTexts } from './language';
import { Stack } from './layout';
import { Text } from './text';
import { createStyles, DISABLED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from './theme';

export interface MenuAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the action, and says why. */
  disabledReason?: string;
}

/** A "more" button and its sheet of actions. An entry of `false` is skipped; with no actions there is no button. */
export function ActionMenu({
  title,
  actions,
}: {
  title: string;
  actions: (MenuAction | false)[];
}): ReactNode {
  const t = useTexts(commonTexts);
  const styles = useStyles();
  const isInsideModal = useContext(IsInsideModalContext);
  const [isOpen, setIsOpen] = useState(false);
  const [pendingAction, setPendingAction] = useState<MenuAction | null>(null);
  const openMenu = useCallback(() => setIsOpen(true), []);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) return null;

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    setPendingAction(null);
    action.onPress();
  }

  // iOS cannot present a dialog, picker or share sheet until this menu's dismissal has finished.
  // Inside a dialog the menu is an overlay, which has no dismissal.
  const chooseAction = Platform.OS === 'ios' && !isInsideModal ? setPendingAction : runAction;

  return (
    <>
      <IconButton icon={Ellipsis} label={`${t('more')}: ${title}`} onPress={openMenu} />
      {isOpen && (
        <Dialog
          title={title}
          isHidden={pendingAction !== null}
          onHidden={() => pendingAction && runAction(pendingAction)}
          onClose={() => setIsOpen(false)}
        >
          <View>
            {availableActions.map((action) => {
              const color = action.isDestructive ? 'danger' : 'text';
              const isDisabled = action.disabledReason !== undefined;
              return (
                <Pressable
                  key={action.label}
                  role="button"
                  disabled={isDisabled}
                  onPress={() => chooseAction(action)}
                  style={({ pressed }) => [
                    styles.action,
                    pressed && styles.pressed,
                    isDisabled && styles.disabled,
                  ]}
                >
                  <Icon source={action.icon} color={color} />
                  <Stack gap="none" grow>
                    <Text variant="strong" color={color}>
                      {action.label}
                    </Text>
                    {isDisabled && <Text variant="caption">{action.disabledReason}</Text>}
                  </Stack>
                </Pressable>
              );
            })}
          </View>
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  pressed: { backgroundColor: colors.surfaceSunken },
  disabled: { opacity: DISABLED_OPACITY },
}));
