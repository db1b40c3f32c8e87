import type { Project } from '@pergola/domain/projects';
import type { Snapshot } from '@pergola/domain/snapshots';
import { commonTexts } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServices } from '../../services';
import { Badge, Button, ConfirmDialog, Dialog, ErrorNotice, Row, useTexts } from '../../ui';
import { usePermission } from '../session';
import { galleryTexts } from './gallery-texts';
import { SNAPSHOT_CONTENT_TYPE, useReadSnapshotImage } from './snapshot-files';
import { SnapshotImage } from './snapshot-image';
import { snapshotTexts } from './snapshot-texts';
import { useSnapshotActions } from './use-snapshot-actions';

const IMAGE_TO_WINDOW_HEIGHT_RATIO = 0.56;

interface SnapshotDialogProps {
  project: Project;
  snapshot: Snapshot;
  isOutdated: boolean;
  /** Shown under the picture. */
  pager: ReactNode;
  onClose: () => void;
}

export function SnapshotDialog({
  project,
  snapshot,
  isOutdated,
  pager,
  onClose,
}: SnapshotDialogProps): ReactNode {
  const t = useTexts(galleryTexts);
  const tCommon = useTexts(commonTexts);
  const title = useTexts(snapshotTexts)(snapshot.kind);
  const { height } = useWindowDimensions();
  const { sharing } = useServices();
  const readImage = useReadSnapshotImage();
  const canDelete = usePermission('design.delete');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deletion = useMutation({
    mutationFn: useSnapshotActions(project).deleteSnapshot,
    onSuccess: onClose,
  });
  const share = useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        name: `${project.name}.jpg`,
        contentType: SNAPSHOT_CONTENT_TYPE,
        bytes: await readImage(snapshot),
      }),
  });

  const actions = (
    <>
      {canDelete && (
        <Button
          label={tCommon('delete')}
          variant="danger"
          icon={Trash}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <Button
        label={t('share')}
        variant="primary"
        icon={Share}
        isBusy={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
  return (
    <Dialog title={title} isWide actions={actions} onClose={onClose}>
      <ErrorNotice error={share.error} />
      {isOutdated && (
        <Row>
          <Badge label={t('outdated')} tone="warning" />
        </Row>
      )}
      <View style={{ height: height * IMAGE_TO_WINDOW_HEIGHT_RATIO }}>
        <SnapshotImage snapshot={snapshot} size="full" />
      </View>
      {pager}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={tCommon('delete')}
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(snapshot.id)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Dialog>
  );
}
