import type { Project } from '@pergola/domain/projects';
import { quoteFieldTexts } from '@pergola/domain/quotes';
import { listUnquotableSnapshotIds, resolveQuoteSnapshotId } from '@pergola/domain/snapshots/pictured-design';
import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';

import {
  Checkable,
  createStyles,
  Field,
  Icon,
  PRESSED_OPACITY,
  RADIUS,
  Row,
  Stack,
  Text,
  useTexts,
} from '../../../ui';
import { SnapshotImage, useSnapshots } from '../../gallery';
import { snapshotTexts } from '../../gallery/snapshot-texts';
import { quoteEditorTexts } from './editor-texts';

interface PictureFieldProps {
  project: Project;
  /** A snapshot's id, or null for the drawn picture. */
  value: string | null;
  onChange: (snapshotId: string | null) => void;
}

/** Renders nothing while there is nothing to choose. */
export function PictureField({ project, value, onChange }: PictureFieldProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const tSnapshot = useTexts(snapshotTexts);
  const label = useTexts(quoteFieldTexts)('picture');
  const styles = useStyles();
  const snapshots = useSnapshots(project.id).data ?? [];
  if (snapshots.length === 0 && value === null) return null;
  const unquotableIds = listUnquotableSnapshotIds(snapshots, project.designs);
  const quotableSnapshots = snapshots.filter(({ id }) => !unquotableIds.includes(id));
  const selectedId = resolveQuoteSnapshotId(value, snapshots, project.designs);

  function renderTile(snapshotId: string | null, tileLabel: string, picture: ReactNode): ReactNode {
    return (
      <Checkable
        key={snapshotId}
        role="radio"
        aria-label={tileLabel}
        isChecked={snapshotId === selectedId}
        onPress={() => onChange(snapshotId)}
        style={({ pressed }) => [
          styles.tile,
          snapshotId === selectedId && styles.selected,
          pressed && styles.pressed,
        ]}
      >
        {picture}
      </Checkable>
    );
  }

  return (
    <Field label={label} hint={unquotableIds.length > 0 ? t('unquotablePictures') : undefined}>
      <Row role="radiogroup" aria-label={label} gap="sm" wrap>
        {renderTile(
          null,
          t('drawnPicture'),
          <Stack gap="xs" align="center" justify="center" grow>
            <Icon source={Box} />
            <Text variant="caption">{t('drawnPicture')}</Text>
          </Stack>,
        )}
        {quotableSnapshots.map((snapshot, index) =>
          renderTile(
            snapshot.id,
            `${tSnapshot(snapshot.kind)} ${index + 1}`,
            <SnapshotImage snapshot={snapshot} size="thumbnail" />,
          ),
        )}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 104,
    height: 78,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.control,
  },
  selected: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { opacity: PRESSED_OPACITY },
}));
