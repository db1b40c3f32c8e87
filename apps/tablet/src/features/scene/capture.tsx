import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import { hashDesign } from '@pergola/domain/snapshots/pictured-design';
import type { Design } from '@pergola/engine';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, type ReactNode, type RefObject } from 'react';

import type { CaptureHandle } from '../../services/scene';
import { Button, ErrorNotice, Notice, useTexts, type ButtonProps } from '../../ui';
import { useSnapshotActions } from '../gallery/use-snapshot-actions';
import { sceneTexts } from './scene-texts';

const CONFIRMATION_DURATION_MS = 4000;

export type Capture = UseMutationResult<void, Error, void>;

/** Saves a view of `design` to the project's gallery. */
export function useCapture(
  project: Project,
  design: Design,
  viewRef: RefObject<CaptureHandle | null>,
  source: { kind: '3d' } | { kind: 'ar'; lidar: boolean },
): Capture {
  const { addSnapshot } = useSnapshotActions(project);
  const capture = useMutation({
    async mutationFn() {
      const jpeg = await viewRef.current?.captureImage().catch((cause: unknown) => {
        throw new ProblemError('capture-failed', {}, { cause });
      });
      if (jpeg === undefined) throw new ProblemError('capture-failed');
      await addSnapshot({ ...source, designHash: hashDesign(design) }, jpeg);
    },
  });

  const { isSuccess, reset } = capture;
  useEffect(() => {
    if (!isSuccess) return;
    const timer = setTimeout(reset, CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);
  return capture;
}

export function CaptureButton({
  capture,
  ...buttonProps
}: { capture: Capture } & Partial<ButtonProps>): ReactNode {
  const t = useTexts(sceneTexts);
  return (
    <Button
      label={t('capture')}
      variant="primary"
      icon={Camera}
      isBusy={capture.isPending}
      onPress={capture.mutate}
      {...buttonProps}
    />
  );
}

export function CaptureNotice({ capture }: { capture: Capture }): ReactNode {
  const t = useTexts(sceneTexts);
  return capture.isSuccess ? (
    <Notice tone="success" message={t('captured')} />
  ) : (
    <ErrorNotice error={capture.error} />
  );
}
