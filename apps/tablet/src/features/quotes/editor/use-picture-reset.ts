import type { Project } from '@pergola/domain/projects';
import { findLatestQuote, type Quote, type QuoteSettings } from '@pergola/domain/quotes';
import { deepEqual } from 'fast-equals';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useQuote } from '../quote-queries';

/**
 * A draft inherits its picture from an earlier quote. This clears `snapshotId` when the editor opens, if the
 * pictured pergola has changed since that quote. Returns whether it has changed.
 */
export function usePictureReset(
  form: UseFormReturn<QuoteSettings>,
  project: Project,
  quotes: Quote[],
): boolean {
  const [initialSnapshotId] = useState(() => form.getValues('snapshotId'));
  const sourceQuote = findLatestQuote(
    quotes.filter(
      ({ number, snapshotId }) => number !== null && snapshotId !== null && snapshotId === initialSnapshotId,
    ),
  );
  const picturedDesign = useQuote(sourceQuote?.id).data?.copy?.content.designs[0];
  const isOutdated = picturedDesign !== undefined && !deepEqual(picturedDesign, project.designs[0]);

  const { getValues, setValue } = form;
  useEffect(() => {
    if (isOutdated && getValues('snapshotId') === initialSnapshotId) setValue('snapshotId', null);
  }, [isOutdated, initialSnapshotId, getValues, setValue]);
  return isOutdated;
}
