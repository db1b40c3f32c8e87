import type { QuoteChange } from '@pergola/domain/quotes';
import { defineTexts } from '@pergola/locale';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { Icon, Row, Stack, Text, useTexts } from '../../ui';

const texts = defineTexts({
  none: { en: 'None', he: 'ללא' },
  noChanges: { en: 'No differences.', he: 'אין הבדלים.' },
});

export function ChangeList({ changes }: { changes: QuoteChange[] }): ReactNode {
  const t = useTexts(texts);
  if (changes.length === 0) return <Text color="textMuted">{t('noChanges')}</Text>;
  return (
    <Stack role="list">
      {changes.map(({ label, before, after }, index) => (
        <Stack key={index} role="listitem" gap="none">
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Row gap="sm" wrap>
            <Text color="textMuted">{before ?? t('none')}</Text>
            <Icon source={ArrowRight} color="textMuted" size={16} isDirectional />
            <Text variant="strong">{after ?? t('none')}</Text>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}
