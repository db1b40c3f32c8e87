import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { useState } from 'react';

import { languageAtom } from './language';
import { LengthField } from './length-field';

getDefaultStore().set(languageAtom, 'en');

function renderField(initialLengthMm: number) {
  const onChange = jest.fn();
  function ControlledField() {
    const [value, setValue] = useState<number | null>(initialLengthMm);
    function changeValue(lengthMm: number | null) {
      setValue(lengthMm);
      onChange(lengthMm);
    }
    return (
      <LengthField
        label="Width"
        value={value}
        stepper={{ min: 1000, max: 12_000, step: 100 }}
        onChange={changeValue}
      />
    );
  }
  render(<ControlledField />);
  return { onChange, input: screen.getByLabelText('Width') };
}

test('shows the typed text until the field loses focus, and millimetres afterwards', () => {
  const { input } = renderField(4000);

  fireEvent.changeText(input, '4.2m');
  expect(input.props.value).toBe('4.2m');

  fireEvent(input, 'blur');
  expect(input.props.value).toBe('4200');
});

test('reports unreadable text as null, and keeps it', () => {
  const { input, onChange } = renderField(4000);

  fireEvent.changeText(input, '4m20');
  fireEvent(input, 'blur');

  expect(onChange).toHaveBeenLastCalledWith(null);
  expect(input.props.value).toBe('4m20');
});

test.each([
  [4250, 'Increase', 4300],
  [4250, 'Decrease', 4200],
  [500, 'Increase', 1000],
])('from %i, %s steps to %i', (initialLengthMm, action, expected) => {
  const { onChange } = renderField(initialLengthMm);

  fireEvent.press(screen.getByLabelText(`${action}: Width`));

  expect(onChange).toHaveBeenLastCalledWith(expected);
});
