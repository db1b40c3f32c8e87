import { keepOverride, resetOverride, type BoqLine, type PricingAdjustments } from '@pergola/engine';
import { formatDecimal, getLocalizedName, isolateLtr } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Button, Dialog, Row, Stack, Text, useLanguage, useTexts, ValueRow } from '../../../ui';
import { useFormatters } from '../../session';
import { useSync } from '../../sync';
import { quoteEditorTexts } from './editor-texts';

interface StaleOverridesDialogProps {
  projectId: string;
  staleLines: BoqLine[];
  total: string;
  onGenerate: () => void;
  onClose: () => void;
}

export function StaleOverridesDialog({
  projectId,
  staleLines,
  total,
  onGenerate,
  onClose,
}: StaleOverridesDialogProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const language = useLanguage();
  const { formatMoney, formatUnitPrice } = useFormatters();
  const sync = useSync();

  function editAdjustments(edit: (adjustments: PricingAdjustments) => PricingAdjustments): void {
    sync.editProject(projectId, ({ adjustments }) => ({ adjustments: edit(adjustments) }));
  }

  function formatProduct(qty: string, unitPrice: string): string {
    return isolateLtr(`${formatDecimal(qty)} × ${formatUnitPrice(unitPrice)}`);
  }

  return (
    <Dialog
      title={t('staleTitle')}
      onClose={onClose}
      actions={
        <Button
          label={t('generate')}
          variant="primary"
          disabled={staleLines.length > 0}
          onPress={onGenerate}
        />
      }
    >
      <Text color="textMuted">{t(staleLines.length > 0 ? 'staleMessage' : 'allChecked')}</Text>
      {staleLines.map((line) => (
        <Stack key={line.key} gap="sm">
          <Text variant="heading">{getLocalizedName(line, language)}</Text>
          <ValueRow label={t('manualValue')} value={formatProduct(line.qty, line.unitPrice)} />
          {line.override && (
            <ValueRow
              label={t('calculatedValue')}
              value={formatProduct(line.override.calculatedQty, line.override.calculatedUnitPrice)}
            />
          )}
          <Row gap="sm">
            <Button
              label={t('keep')}
              grow
              onPress={() => editAdjustments((current) => keepOverride(current, line))}
            />
            <Button
              label={t('reset')}
              grow
              onPress={() => editAdjustments((current) => resetOverride(current, line.key))}
            />
          </Row>
        </Stack>
      ))}
      <ValueRow label={t('finalPrice')} value={formatMoney(total)} isTotal />
    </Dialog>
  );
}
