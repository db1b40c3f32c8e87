import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles, SPACING, Stack, Text, useLayout, useTexts } from '../../ui';
import { BrandHeader } from './brand-header';
import { PasswordResetForm } from './sign-in/password-reset-form';
import { SignInForm } from './sign-in/sign-in-form';
import { signInTexts } from './sign-in/sign-in-texts';
import { YardDrawing } from './sign-in/yard-drawing';

export function SignInScreen(): ReactNode {
  const t = useTexts(signInTexts);
  const styles = useStyles();
  const { isWide, isPhone } = useLayout();
  const [{ isResetting, email }, setForm] = useState({ isResetting: false, email: '' });

  return (
    <View role="main" style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isPhone && styles.phoneContent]}
          >
            <BrandHeader />
            <Stack gap={isPhone ? 'lg' : 'xl'} style={styles.form}>
              {!isWide && (
                <View style={isPhone ? styles.phoneDrawing : styles.portraitDrawing}>
                  <YardDrawing />
                </View>
              )}
              <Stack gap="xs">
                <Text variant={isPhone ? 'title' : 'display'} role="heading" aria-level={1}>
                  {t(isResetting ? 'resetTitle' : 'title')}
                </Text>
                <Text color="textMuted">{t(isResetting ? 'resetInstruction' : 'subtitle')}</Text>
              </Stack>
              {isResetting ? (
                <PasswordResetForm
                  initialEmail={email}
                  onBack={(typedEmail) => setForm({ isResetting: false, email: typedEmail })}
                />
              ) : (
                <SignInForm
                  initialEmail={email}
                  onForgotPassword={(typedEmail) => setForm({ isResetting: true, email: typedEmail })}
                />
              )}
            </Stack>
            <Text variant="caption" color="textMuted" align="center">
              {t('noAccount')}
            </Text>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
      {isWide && (
        <View style={styles.drawingSheet}>
          <YardDrawing />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.lg, padding: SPACING.xxl },
  phoneContent: { padding: SPACING.lg },
  form: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  phoneDrawing: { height: 220 },
  portraitDrawing: { height: 310 },
  drawingSheet: {
    flex: 1.3,
    padding: SPACING.xl,
    backgroundColor: colors.surfaceSunken,
    borderStartWidth: 1,
    borderStartColor: colors.rule,
  },
}));
