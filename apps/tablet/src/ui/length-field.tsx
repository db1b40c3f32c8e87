import { commonTexts, parseLength, RTL_LETTER } from '@pergola/locale';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { formTexts } from './form-texts';
import { useTexts } from './language';
import { StepButton } from './stepper';
import { TextField, type TextFieldProps } from './text-field';

const MAX_LENGTH_MM = 999_999;

// Only iOS has a number keypad that also reaches letters. Elsewhere, "4.2" needs no unit.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

export interface LengthFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Millimetres; null shows an empty field. */
  value: number | null;
  /** Called on every keystroke, with null while the text is empty or not a length. */
  onChange: (lengthMm: number | null) => void;
  /** Adds − and + buttons, which stay within `min` and `max`. Typed values are not limited. */
  stepper?: { step: number; min: number; max: number };
}

function readLengthMm(text: string): number | null {
  const result = parseLength(text);
  return 'lengthMm' in result && result.lengthMm <= MAX_LENGTH_MM ? result.lengthMm : null;
}

/** Takes "4200", "4.2m" or "420 cm", and shows millimetres once the user leaves it. */
export function LengthField({
  value,
  onChange,
  stepper,
  error,
  onBlur,
  ...fieldProps
}: LengthFieldProps): ReactNode {
  const t = useTexts(formTexts);
  const tCommon = useTexts(commonTexts);
  const [typedText, setTypedText] = useState<string | null>(null);
  // The typed text is shown for as long as `value` is still the result of typing it.
  const text = typedText !== null && readLengthMm(typedText) === value ? typedText : String(value ?? '');
  const isConverted = value !== null && text !== String(value);
  const isUnreadable = value === null && text.trim() !== '';

  function renderStepButton(direction: 1 | -1): ReactNode {
    if (stepper === undefined || fieldProps.readOnly) return null;
    return (
      <StepButton
        {...stepper}
        label={fieldProps.label}
        direction={direction}
        value={value ?? stepper.min - 1}
        onChange={onChange}
      />
    );
  }

  return (
    <TextField
      isLtr={!RTL_LETTER.test(text)}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      maxLength={18}
      selectTextOnFocus
      {...fieldProps}
      unit={isConverted ? t('convertedLength', { lengthMm: value }) : tCommon('mm')}
      value={text}
      error={isUnreadable ? t('invalidLength') : error}
      trailing={
        <>
          {renderStepButton(-1)}
          {renderStepButton(1)}
        </>
      }
      onChangeText={(changedText) => {
        setTypedText(changedText);
        onChange(readLengthMm(changedText));
      }}
      onBlur={(event) => {
        if (value !== null) setTypedText(null);
        onBlur?.(event);
      }}
    />
  );
}
