import { authRoutes } from '@pergola/api/routes/auth';
import { defineTexts } from '@pergola/locale';
import { useAtom, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { Button, ErrorNotice, FormField, Panel, useSchemaForm, useTexts } from '../../ui';
import { accountAtom, sessionErrorAtom } from '../session';

const texts = defineTexts({
  email: { en: 'Email', he: 'דוא״ל' },
  password: { en: 'Password', he: 'סיסמה' },
  signIn: { en: 'Sign in', he: 'כניסה' },
});

export function SignInScreen(): ReactNode {
  const t = useTexts(texts);
  const { api } = useServices();
  const setAccount = useSetAtom(accountAtom);
  const [error, setError] = useAtom(sessionErrorAtom);
  const { control, handleSubmit, formState } = useSchemaForm(authRoutes.signIn.body, {
    email: '',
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
    <Panel>
      <FormField control={control} name="email" label={t('email')} inputMode="email" isLtr />
      <FormField control={control} name="password" label={t('password')} secureTextEntry isLtr />
      <ErrorNotice error={error} />
      <Button variant="primary" label={t('signIn')} isBusy={formState.isSubmitting} onPress={submitForm} />
    </Panel>
  );
}
