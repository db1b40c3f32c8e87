import type { ImportPlan } from '@pergola/domain/catalog-import';
import { useState, type ReactNode } from 'react';

import { Button, Stack, Text, Toggle, useTexts } from '../../../ui';
import { useIsOnline } from '../../sync';
import { SaveActions } from '../save-actions';
import { importTexts } from './texts';

interface ApplyBarProps {
  plan: ImportPlan;
  error: unknown;
  isBusy: boolean;
  onApply: () => void;
}

export function ApplyBar({
  plan: { items, skippedRowCount },
  error,
  isBusy,
  onApply,
}: ApplyBarProps): ReactNode {
  const t = useTexts(importTexts);
  const isOnline = useIsOnline();
  // The user agrees to a number of rows, so another number asks again.
  const [agreedSkipCount, setAgreedSkipCount] = useState(0);
  const isSkipAgreed = skippedRowCount === 0 || agreedSkipCount === skippedRowCount;
  return (
    <Stack gap="none">
      {skippedRowCount > 0 && items.length > 0 && (
        <Toggle
          role="checkbox"
          label={t('skipRows', { count: skippedRowCount })}
          value={isSkipAgreed}
          onChange={(isAgreed) => setAgreedSkipCount(isAgreed ? skippedRowCount : 0)}
        />
      )}
      <SaveActions error={error}>
        <Text variant="strong" grow>
          {t('changeCount', { count: items.length })}
        </Text>
        <Button
          label={t('apply')}
          variant="primary"
          disabled={!isOnline || !isSkipAgreed || items.length === 0}
          isBusy={isBusy}
          onPress={onApply}
        />
      </SaveActions>
    </Stack>
  );
}
