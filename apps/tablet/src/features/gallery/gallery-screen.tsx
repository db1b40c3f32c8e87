import type { Project } from '@pergola/domain/projects';
import { SNAPSHOT_SIZE_PX } from '@pergola/domain/snapshots';
import { listOutdatedSnapshotIds } from '@pergola/domain/snapshots/pictured-design';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Screen, type ScreenProps } from '../../navigation';
import { useServices } from '../../services';
import type { ImageOptions } from '../../services/documents';
import { Button, EmptyState, ErrorNotice, QueryView, Stack, useLayout, useTexts } from '../../ui';
import { usePermission } from '../session';
import { ProjectGate } from '../sync';
import { galleryTexts } from './gallery-texts';
import { SnapshotDialog } from './snapshot-dialog';
import { SnapshotGrid } from './snapshot-grid';
import { SnapshotPager } from './snapshot-pager';
import { useSnapshotActions } from './use-snapshot-actions';
import { useSnapshots } from './use-snapshots';

/** A browser's file chooser offers the camera itself. */
const HAS_CAMERA_BUTTON = Platform.OS !== 'web';

function Gallery({ project }: { project: Project }): ReactNode {
  const t = useTexts(galleryTexts);
  const { isPhone } = useLayout();
  const { picker } = useServices();
  const canAddPhoto = usePermission('project.edit');
  const snapshots = useSnapshots(project.id);
  const { addSnapshot } = useSnapshotActions(project);
  const [openId, setOpenId] = useState<string | null>(null);
  const snapshotIds = snapshots.data?.map(({ id }) => id) ?? [];
  const openSnapshot = snapshots.data?.find(({ id }) => id === openId);
  const outdatedIds = listOutdatedSnapshotIds(snapshots.data ?? [], project.designs);
  const addPhoto = useMutation({
    async mutationFn(source: ImageOptions['source']) {
      const image = await picker.pickImage({ source, maxSizePx: SNAPSHOT_SIZE_PX.full, format: 'jpeg' });
      if (image !== null) await addSnapshot({ kind: 'photo' }, image.bytes);
    },
  });

  const actions = canAddPhoto && (
    <>
      {HAS_CAMERA_BUTTON && (
        <Button
          label={t('takePhoto')}
          icon={Camera}
          isLabelHidden={isPhone}
          onPress={() => addPhoto.mutate('camera')}
        />
      )}
      <Button
        label={t('addPhoto')}
        variant="primary"
        icon={ImagePlus}
        isLabelHidden={isPhone}
        onPress={() => addPhoto.mutate('library')}
      />
    </>
  );
  return (
    <Screen title={t('title')} subtitle={project.name} layout="fill" actions={actions}>
      {addPhoto.isError && (
        <Stack padding="lg">
          <ErrorNotice error={addPhoto.error} />
        </Stack>
      )}
      <QueryView query={snapshots}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={Images} title={t('emptyTitle')} message={t('emptyMessage')} />
          ) : (
            <SnapshotGrid snapshots={items} outdatedIds={outdatedIds} onOpen={setOpenId} />
          )
        }
      </QueryView>
      {openSnapshot && (
        <SnapshotDialog
          project={project}
          snapshot={openSnapshot}
          isOutdated={outdatedIds.includes(openSnapshot.id)}
          pager={<SnapshotPager snapshotIds={snapshotIds} value={openSnapshot.id} onChange={setOpenId} />}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}

export function GalleryScreen({ projectId }: ScreenProps<'Gallery'>): ReactNode {
  return <ProjectGate projectId={projectId}>{(project) => <Gallery project={project} />}</ProjectGate>;
}
