import { formatCalendarDate, parseCalendarDate, parseDecimal } from '@pergola/locale';
import {
  createContext,
  createElement,
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';

import { formTexts } from './form-texts';
import { useTexts } from './language';
import { TextField, type TextFieldProps } from './text-field';

export interface ParsedFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string;
  /** Receives the normalised value. Text that cannot be read arrives as typed, with `isValid` false. */
  onChange: (value: string, isValid: boolean) => void;
}

/** Keeps showing what was typed ("12,") for as long as `value` is still the result of typing it. */
function useTypedText(
  { value, onChange }: ParsedFieldProps,
  parse: (text: string) => string | null,
): [string | undefined, (text: string) => void] {
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  function changeText(text: string): void {
    const parsedValue = parse(text);
    setTyped({ text, value: parsedValue ?? text });
    onChange(parsedValue ?? text, parsedValue !== null);
  }
  return [typed?.value === value ? typed.text : undefined, changeText];
}

export function DecimalField({
  decimalPlaces = 2,
  ...props
}: ParsedFieldProps & { decimalPlaces?: number }): ReactNode {
  const t = useTexts(formTexts);
  const { value, onChange, error, ...fieldProps } = props;
  const [text = value, changeText] = useTypedText(props, (typedText) => {
    const result = parseDecimal(typedText, decimalPlaces);
    return 'value' in result ? result.value : null;
  });

  function getError(): string | undefined {
    const result = parseDecimal(text, decimalPlaces);
    if ('value' in result || result.error === 'empty') return error;
    if (result.error === 'ambiguous') return t('ambiguousDecimal');
    return decimalPlaces === 0 ? t('invalidInteger') : t('invalidDecimal', { limit: decimalPlaces });
  }

  return (
    <TextField
      isLtr
      inputMode={decimalPlaces === 0 ? 'numeric' : 'decimal'}
      // An iPhone's number pad has no key that closes it unless this is set.
      returnKeyType="done"
      maxLength={18}
      selectTextOnFocus
      {...fieldProps}
      value={text}
      onChangeText={changeText}
      error={getError()}
    />
  );
}

export interface DatePickerProps {
  label: string;
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (value: string) => void;
}

/** A button that opens the platform's calendar. */
export const DatePickerContext = createContext<ComponentType<DatePickerProps>>(() => null);

/** `value` is YYYY-MM-DD, or empty. */
export function DateField(props: ParsedFieldProps): ReactNode {
  const t = useTexts(formTexts);
  const { value, onChange, error, ...fieldProps } = props;
  const [typedText, changeText] = useTypedText(props, parseCalendarDate);
  const isDate = parseCalendarDate(value) === value;
  const datePicker = createElement(useContext(DatePickerContext), {
    label: t('calendar'),
    value: isDate ? value : null,
    onChange: (date) => onChange(date, parseCalendarDate(date) !== null),
  });
  return (
    <TextField
      isLtr
      keyboardType="numbers-and-punctuation"
      placeholder={t('datePlaceholder')}
      maxLength={12}
      trailing={datePicker}
      {...fieldProps}
      value={typedText ?? (isDate ? formatCalendarDate(value, 'he') : value)}
      onChangeText={changeText}
      error={error && !isDate ? t('invalidDate') : error}
    />
  );
}
