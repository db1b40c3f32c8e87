import { commonTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Notice, Text, useTexts, type TextProps } from '../../ui';
import { useIsOnline } from '../sync';

/** Why an action that cannot be queued is disabled; undefined while online. */
export function useOfflineReason(): string | undefined {
  const t = useTexts(commonTexts);
  return useIsOnline() ? undefined : t('needsConnection');
}

/** The reason above or below a disabled action. Renders nothing online. */
export function OfflineNotice(): ReactNode {
  const reason = useOfflineReason();
  return reason === undefined ? null : <Notice message={reason} />;
}

/** The reason in a disabled action's row. Renders nothing online. */
export function OfflineText({ variant }: Pick<TextProps, 'variant'>): ReactNode {
  const reason = useOfflineReason();
  if (reason === undefined) return null;
  return (
    <Text variant={variant} color="textMuted">
      {reason}
    </Text>
  );
}
