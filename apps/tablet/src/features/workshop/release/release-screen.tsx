import { workshopRoutes } from '@pergola/api/routes/workshop';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation';
import { useTexts } from '../../../ui';
import { PendingScreen } from '../../requests/pending-screen';
import { useApi } from '../../session';
import { useSync } from '../../sync';
import { ReleaseForm } from './release-form';
import { releaseTexts } from './texts';

export function ReleaseScreen({ projectId }: ScreenProps<'Release'>): ReactNode {
  const t = useTexts(releaseTexts);
  const api = useApi();
  const { sendChanges } = useSync();
  // Fetched once per visit: the server refuses the release if the quote or the work order changes meanwhile.
  const query = useQuery({
    queryKey: ['release-draft', projectId],
    async queryFn() {
      // Queued ticks decide which pieces a reissue keeps or scraps.
      await sendChanges();
      return api.call(workshopRoutes.getReleaseDraft, { params: { id: projectId } });
    },
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
  return query.data ? (
    <ReleaseForm key={projectId} draft={query.data} />
  ) : (
    <PendingScreen title={t('title')} query={query} />
  );
}
