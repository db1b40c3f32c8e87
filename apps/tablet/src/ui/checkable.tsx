import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface CheckableProps extends Omit<PressableProps, 'role' | 'onPress'> {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
  onPress: () => void;
}

/** The pressable behind every radio button, checkbox and switch. */
export function Checkable({ isChecked, onPress, ...pressableProps }: CheckableProps): ReactNode {
  // react-native-web presses every role on Enter, but only buttons on Space.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !pressableProps.disabled) onPress();
  }

  const keyboardProps: object = Platform.OS === 'web' ? { onKeyDown: pressOnSpace } : {};
  return (
    <Pressable {...pressableProps} {...keyboardProps} aria-checked={isChecked} onPress={() => onPress()} />
  );
}
