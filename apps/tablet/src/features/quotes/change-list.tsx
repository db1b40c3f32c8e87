import type { QuoteChange } from '@pergola/domain/quotes';
import { defineTexts } from '@pergola/locale';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, SPACING, Stack, Text, useTexts } from '../../ui';

const texts = defineTexts({
  none: { en: 'None', he: 'ללא' },
  noChanges: { en: 'No differences.', he: 'אין הבדלים.' },
});

export function ChangeList({ changes }: { changes: QuoteChange[] }): ReactNode {
  const t = useTexts(texts);
  if (changes.length === 0) return <Text color="textMuted">{t('noChanges')}</Text>;
  return (
    <Stack role="list" gap="sm">
      {changes.map(({ label, before, after }, index) => (
        <Row key={index} role="listitem" align="baseline">
          <Text variant="label" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Row gap="none" wrap grow style={styles.values}>
            <Text color="textMuted">{before ?? '—'}</Text>
            <Icon source={ArrowRight} color="textMuted" size={16} isDirectional />
            <Text variant="strong">{after ?? t('none')}</Text>
          </Row>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { width: '30%' }, values: { columnGap: SPACING.sm } });
