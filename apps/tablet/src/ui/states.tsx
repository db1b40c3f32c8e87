import { getErrorMessage, hasProblemCode } from '@pergola/domain/problems';
import { commonTexts, defineTexts } from '@pergola/locale';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from './button';
import { Icon, type IconSource } from './icon';
import { useLanguage, useTexts } from './language';
import { Stack } from './layout';
import { Text } from './text';
import { useColors } from './theme';

const stateTexts = defineTexts({
  lockedTitle: { en: 'This is not saved on the device', he: 'המידע הזה לא שמור במכשיר' },
  lockedMessage: {
    en: 'It opens again once the subscription is renewed.',
    he: 'הוא יוצג שוב לאחר חידוש המנוי.',
  },
});

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" justify="center" padding="xxl" style={styles.state}>
      <Icon source={icon} color="textMuted" size={40} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

export function LoadingState(): ReactNode {
  const t = useTexts(commonTexts);
  const colors = useColors();
  return (
    <Stack justify="center" padding="xxl" style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.textMuted} />
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useTexts(commonTexts);
  const tState = useTexts(stateTexts);
  const language = useLanguage();
  if (hasProblemCode(error, 'subscription-required'))
    return <EmptyState icon={Lock} title={tState('lockedTitle')} message={tState('lockedMessage')} />;
  return (
    <EmptyState icon={CloudOff} title={getErrorMessage(error, language)}>
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, also when a refetch has failed; otherwise its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({ state: { flexGrow: 1, alignSelf: 'center', maxWidth: 480 } });
