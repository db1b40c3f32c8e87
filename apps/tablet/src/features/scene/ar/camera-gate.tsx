import { useMutation, useQuery } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';

import { Button, EmptyState, ErrorNotice, QueryView, useTexts } from '../../../ui';
import { AR_QUERY_KEY } from '../use-ar-capabilities';
import { ArSession, type ArSessionProps } from './ar-session';
import { arTexts } from './ar-texts';

/** Asks for the camera, then shows the session or explains the refusal. */
export function CameraGate(sessionProps: ArSessionProps): ReactNode {
  const t = useTexts(arTexts);
  const { service } = sessionProps;
  const [attemptCount, setAttemptCount] = useState(0);
  const permission = useQuery({
    queryKey: [AR_QUERY_KEY, 'camera-permission'],
    // Only the first run prompts. Closing a prompt refocuses the app, and each focus runs the query again.
    queryFn: ({ client, queryKey }): Promise<boolean> =>
      client.getQueryData(queryKey) === undefined
        ? service.requestCameraPermission()
        : service.hasCameraPermission(),
    gcTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
  const settings = useMutation({
    mutationFn: () => service.openSettings(),
    onSuccess: () => permission.refetch(),
  });

  return (
    <QueryView query={permission}>
      {(isGranted) =>
        isGranted ? (
          <ArSession key={attemptCount} {...sessionProps} onRetry={() => setAttemptCount(attemptCount + 1)} />
        ) : (
          <EmptyState icon={CameraOff} title={t('deniedTitle')} message={t('deniedMessage')}>
            <Button label={t('openSettings')} variant="primary" onPress={settings.mutate} />
            <ErrorNotice error={settings.error} />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
