import { MAX_PASSWORD_LENGTH } from '@pergola/domain/accounts';
import { defineTexts } from '@pergola/locale';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField, IconButton, useTexts } from '../../ui';

const texts = defineTexts({
  email: { en: 'Email', he: 'דוא״ל' },
  show: { en: 'Show what I typed', he: 'הצגת התווים' },
  hide: { en: 'Hide what I typed', he: 'הסתרת התווים' },
});

type FormFieldProps<Values extends FieldValues> = ComponentProps<typeof FormField<Values>>;

const VERBATIM_INPUT = { isLtr: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
): ReactNode {
  const t = useTexts(texts);
  return <FormField label={t('email')} inputMode="email" {...VERBATIM_INPUT} {...props} />;
}

export function PasswordField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const t = useTexts(texts);
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      maxLength={MAX_PASSWORD_LENGTH}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hide' : 'show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...VERBATIM_INPUT}
      {...props}
    />
  );
}
