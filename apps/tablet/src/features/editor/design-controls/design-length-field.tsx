import type { ReactNode } from 'react';

import { LengthField, type LengthFieldProps } from '../../../ui';

/** Stored for an empty or unreadable field. It is outside every range, so it blocks quoting. */
export const MISSING_LENGTH_MM = -1;

interface DesignLengthFieldProps extends Omit<LengthFieldProps, 'value' | 'onChange'> {
  value: number;
  onChange: (lengthMm: number) => void;
}

/** Writes every keystroke to the design, so a quote never uses a length that is no longer on screen. */
export function DesignLengthField({ value, onChange, ...fieldProps }: DesignLengthFieldProps): ReactNode {
  return (
    <LengthField
      isInline
      {...fieldProps}
      value={value === MISSING_LENGTH_MM ? null : value}
      onChange={(lengthMm) => onChange(lengthMm ?? MISSING_LENGTH_MM)}
    />
  );
}
