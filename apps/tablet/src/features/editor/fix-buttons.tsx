import { describeFix } from '@pergola/domain/descriptions';
import type { Fix } from '@pergola/engine';
import type { ReactNode } from 'react';

import { Button, useLanguage } from '../../ui';
import { usePermission } from '../session';

/** Renders nothing without `design.edit`. */
export function FixButtons({ fixes, onFix }: { fixes: Fix[]; onFix: (fix: Fix) => void }): ReactNode {
  const language = useLanguage();
  if (!usePermission('design.edit')) return null;
  return fixes.map((fix, index) => (
    <Button key={index} label={describeFix(fix, language)} onPress={() => onFix(fix)} />
  ));
}
