import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../ui';
import { useIsOnline } from '../sync';

/** Starts a request that cannot be queued, so it is disabled offline. The caller shows the reason. */
export function RequestButton({ disabled, ...buttonProps }: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return <Button {...buttonProps} disabled={disabled || !isOnline} />;
}
