import type { ImportPlan } from '@pergola/domain/catalog-import';
import { useState, type ReactNode } from 'react';

import { Stack, Text, Toggle, useTexts } from '../../../ui';
import { RequestButton } from '../../requests/request-button';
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
  // The user confirms one `skippedRowCount`, so a different count needs a new confirmation.
  const [confirmedSkipCount, setConfirmedSkipCount] = useState(0);
  const isSkipConfirmed = skippedRowCount === 0 || confirmedSkipCount === skippedRowCount;
  return (
    <Stack gap="none">
      {skippedRowCount > 0 && items.length > 0 && (
        <Toggle
          role="checkbox"
          label={t('skipRows', { count: skippedRowCount })}
          value={isSkipConfirmed}
          onChange={(isConfirmed) => setConfirmedSkipCount(isConfirmed ? skippedRowCount : 0)}
        />
      )}
      <SaveActions error={error}>
        <Text variant="strong" grow>
          {t('changeCount', { count: items.length })}
        </Text>
        <RequestButton
          label={t('apply')}
          variant="primary"
          disabled={!isSkipConfirmed || items.length === 0}
          isBusy={isBusy}
          onPress={onApply}
        />
      </SaveActions>
    </Stack>
  );
}
