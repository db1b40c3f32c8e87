import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

const OFFSET_BY_ARROW_KEY: Record<'ltr' | 'rtl', Record<string, number>> = {
  ltr: { ArrowDown: 1, ArrowUp: -1, ArrowRight: 1, ArrowLeft: -1 },
  rtl: { ArrowDown: 1, ArrowUp: -1, ArrowRight: -1, ArrowLeft: 1 },
};

interface CheckableProps extends Omit<PressableProps, 'role' | 'onPress'> {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
  onPress: () => void;
  /** False makes arrow keys move only the focus, for a radio group in which choosing closes a dialog. */
  selectsOnArrowKey?: boolean;
}

/** The radio button that an arrow key leads to, wrapping at the ends of its group. */
function findAdjacentRadio({ key, currentTarget }: KeyboardEvent<HTMLElement>): HTMLElement | undefined {
  const offset = OFFSET_BY_ARROW_KEY[currentTarget.matches(':dir(rtl)') ? 'rtl' : 'ltr'][key];
  const group = currentTarget.closest('[role=radiogroup]');
  if (offset === undefined || group === null) return undefined;
  const radios = Array.from(group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])'));
  return radios.at((radios.indexOf(currentTarget) + offset) % radios.length);
}

/** The pressable behind every radio button, checkbox and switch. */
export function Checkable({
  isChecked,
  onPress,
  selectsOnArrowKey = true,
  ...pressableProps
}: CheckableProps): ReactNode {
  // react-native-web presses every role on Enter, but only buttons on Space, and ignores arrow keys.
  function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const adjacentRadio = findAdjacentRadio(event);
    if (adjacentRadio !== undefined) {
      event.preventDefault();
      adjacentRadio.focus();
      if (selectsOnArrowKey) adjacentRadio.click();
    } else if (event.key === ' ') {
      event.preventDefault();
      if (!event.repeat && !pressableProps.disabled) onPress();
    }
  }

  const keyboardProps: object = Platform.OS === 'web' ? { onKeyDown: handleKeyDown } : {};
  return (
    <Pressable {...pressableProps} {...keyboardProps} aria-checked={isChecked} onPress={() => onPress()} />
  );
}
