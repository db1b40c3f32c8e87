import type { ReactNode } from 'react';

import { Notice, useTexts } from '../../ui';
import { useUnsentCount } from '../sync';
import { accountTexts } from './account-texts';

export function UnsentWorkNotice({ isWorkLost = false }: { isWorkLost?: boolean }): ReactNode {
  const t = useTexts(accountTexts);
  const count = useUnsentCount();
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('unsentChanges', { count })}
      message={t(isWorkLost ? 'unsentWorkIsLost' : 'unsentWorkIsKept')}
    />
  );
}
