import { commonTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Notice, useTexts } from '../../ui';
import { useIsOnline } from '../sync';

/** The reason beside an action that is disabled offline. Renders nothing online. */
export function OfflineNotice(): ReactNode {
  const t = useTexts(commonTexts);
  return useIsOnline() ? null : <Notice message={t('needsConnection')} />;
}
