import { authRoutes } from '@pergola/api/routes/auth';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services';
import { Button, ErrorNotice, Notice, Stack, useSchemaForm, useTexts } from '../../../ui';
import { EmailField } from '../credential-fields';
import { signInTexts } from './sign-in-texts';

interface PasswordResetFormProps {
  initialEmail: string;
  onBack: (typedEmail: string) => void;
}

export function PasswordResetForm({ initialEmail, onBack }: PasswordResetFormProps): ReactNode {
  const t = useTexts(signInTexts);
  const { api } = useServices();
  const [error, setError] = useState<unknown>(null);
  const { control, handleSubmit, formState, getValues } = useSchemaForm(
    authRoutes.requestPasswordReset.body,
    {
      email: initialEmail,
    },
  );
  const { isSubmitting, isSubmitSuccessful } = formState;

  const submitForm = handleSubmit(async (body) => {
    setError(null);
    await api.call(authRoutes.requestPasswordReset, { body }).catch(setError);
  });

  return (
    <Stack gap="lg">
      <EmailField
        control={control}
        name="email"
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={error} />
      {isSubmitSuccessful && !isSubmitting && error === null && (
        <Notice tone="success" title={t('linkSentTitle')} message={t('linkSent')} />
      )}
      <Stack gap="xs">
        <Button variant="primary" label={t('sendLink')} isBusy={isSubmitting} onPress={submitForm} />
        <Button variant="link" label={t('backToSignIn')} onPress={() => onBack(getValues('email'))} />
      </Stack>
    </Stack>
  );
}
