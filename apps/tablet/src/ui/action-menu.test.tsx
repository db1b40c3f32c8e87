import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Copy from 'lucide-react-native/icons/copy';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ActionMenu } from './action-menu';

test('on iOS an action runs only after the menu has been dismissed', () => {
  const onPress = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ActionMenu title="Project" actions={[{ label: 'Duplicate', icon: Copy, onPress }]} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /Project/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Duplicate' }));
  expect(onPress).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onPress).toHaveBeenCalledTimes(1);
});
