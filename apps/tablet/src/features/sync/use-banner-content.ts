import { getErrorMessage, hasProblemCode, type ProblemCode } from '@pergola/domain/problems';
import { useState } from 'react';

import { getChangeError } from '../../sync/get-change-error';
import type { UnsentChange } from '../../sync/sync-view';
import { useLanguage, useTexts, type Tone } from '../../ui';
import { useSyncStatus } from './sync-context';
import { syncTexts } from './sync-texts';

export interface BannerContent {
  tone: Tone;
  title: string;
  message: string;
}

/** What the banner shows of an unsent change. Further edits of the same project leave it equal. */
export type ChangeStatus = Pick<UnsentChange, 'id' | 'failure'> & { saveState?: 'disk-full' };

/** Pull errors that lead to the offline banner, the sign-in screen or the subscription gate. */
const CODES_SHOWN_ELSEWHERE: ProblemCode[] = ['offline', 'unauthenticated', 'subscription-required'];

/** Null while changes are reaching the server, so that the screen does not shift on each keystroke. */
export function useBannerContent(changes: ChangeStatus[]): BannerContent | null {
  const t = useTexts(syncTexts);
  const language = useLanguage();
  const { isOnline, sendError, pullError } = useSyncStatus();
  const [isDelayed, setIsDelayed] = useState(false);
  // Changes that were delayed stay on the banner after a reconnection, until the last one is sent.
  const hasDelayedChanges = changes.length > 0 && (isDelayed || !isOnline || sendError !== null);
  if (hasDelayedChanges !== isDelayed) setIsDelayed(hasDelayedChanges);

  const errors = changes.flatMap((change) => getChangeError(change) ?? []);
  if (errors.length > 0) {
    return {
      tone: 'danger',
      title: t('failed', { count: errors.length }),
      message: getErrorMessage(errors[0], language),
    };
  }
  if (hasDelayedChanges) {
    const isRejected = sendError !== null && !hasProblemCode(sendError, 'offline');
    const message = isRejected ? getErrorMessage(sendError, language) : t(isOnline ? 'sending' : 'offline');
    return { tone: 'warning', title: t('pending', { count: changes.length }), message };
  }
  if (!isOnline) return { tone: 'neutral', title: t('offline'), message: t('keepWorking') };
  if (pullError === null || CODES_SHOWN_ELSEWHERE.some((code) => hasProblemCode(pullError, code)))
    return null;
  return { tone: 'warning', title: t('outOfDate'), message: t('pullFailed') };
}
