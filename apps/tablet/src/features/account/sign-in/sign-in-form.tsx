import { authRoutes } from '@pergola/api/routes/auth';
import { useAtom, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { useServices } from '../../../services';
import { Button, ErrorNotice, Stack, useSchemaForm, useTexts } from '../../../ui';
import { accountAtom, sessionErrorAtom } from '../../session';
import { EmailField, PasswordField } from '../credential-fields';
import { signInTexts } from './sign-in-texts';

interface SignInFormProps {
  initialEmail: string;
  onForgotPassword: (typedEmail: string) => void;
}

export function SignInForm({ initialEmail, onForgotPassword }: SignInFormProps): ReactNode {
  const t = useTexts(signInTexts);
  const { api } = useServices();
  const setAccount = useSetAtom(accountAtom);
  const [error, setError] = useAtom(sessionErrorAtom);
  const { control, handleSubmit, formState, getValues, setFocus } = useSchemaForm(authRoutes.signIn.body, {
    email: initialEmail,
    password: '',
  });

  const submitForm = handleSubmit(async (credentials) => {
    setError(null);
    try {
      await api.signIn(credentials);
      setAccount(await api.call(authRoutes.getAccount));
    } catch (signInError) {
      setError(signInError);
    }
  });

  return (
    <Stack gap="lg">
      <EmailField
        control={control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={error} />
      <Stack gap="xs">
        <Button variant="primary" label={t('signIn')} isBusy={formState.isSubmitting} onPress={submitForm} />
        <Button
          variant="link"
          label={t('forgotPassword')}
          onPress={() => onForgotPassword(getValues('email'))}
        />
      </Stack>
    </Stack>
  );
}
