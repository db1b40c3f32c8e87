import type { ItemChange } from '@pergola/domain/catalog';
import { getLocalizedName } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Panel, Row, Stack, Text, useLanguage } from '../../../ui';
import { useFormatters } from '../../session';
import { ValueChange } from '../value-change';
import { priceListTexts } from './texts';

const MAX_LISTED_CHANGES = 100;

export function BulkChangePreview({ changes }: { changes: ItemChange[] }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const { formatMoney } = useFormatters();
  const formatCost = (cost: string | null): string => (cost === null ? '–' : formatMoney(cost));
  return (
    <Panel title={t('changeCount', { count: changes.length })} isList>
      {changes.slice(0, MAX_LISTED_CHANGES).map(({ before, after }) => (
        <Row key={before.id} padding="md">
          <Text grow>{getLocalizedName(before, language)}</Text>
          <Stack gap="none" align="flex-end">
            <ValueChange before={formatMoney(before.unitPrice)} after={formatMoney(after.unitPrice)} />
            {before.unitCost !== after.unitCost && (
              <ValueChange
                label={t('costTarget')}
                before={formatCost(before.unitCost)}
                after={formatCost(after.unitCost)}
              />
            )}
          </Stack>
        </Row>
      ))}
      {changes.length > MAX_LISTED_CHANGES && (
        <Stack padding="md">
          <Text color="textMuted">{t('moreChanges', { count: changes.length - MAX_LISTED_CHANGES })}</Text>
        </Stack>
      )}
    </Panel>
  );
}
