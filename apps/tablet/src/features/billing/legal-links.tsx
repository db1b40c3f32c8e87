import type { ReactNode } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY, Row, Text, TOUCH_TARGET, useTexts } from '../../ui';
import { billingTexts } from './billing-texts';
import { useBillingOptions } from './use-billing-options';

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Pressable
      role="link"
      onPress={() => Linking.openURL(url)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function LegalLinks(): ReactNode {
  const t = useTexts(billingTexts);
  const { termsUrl, privacyUrl } = useBillingOptions().data ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <Row gap="xl" justify="center" wrap>
      {termsUrl ? <LegalLink label={t('terms')} url={termsUrl} /> : null}
      {privacyUrl ? <LegalLink label={t('privacy')} url={privacyUrl} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
  pressed: { opacity: PRESSED_OPACITY },
});
