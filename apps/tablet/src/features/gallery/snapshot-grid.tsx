import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  Badge,
  createStyles,
  PRESSED_OPACITY,
  RADIUS,
  Row,
  SPACING,
  Text,
  useLayout,
  useTexts,
} from '../../ui';
import { useFormatters } from '../session';
import { galleryTexts } from './gallery-texts';
import { SnapshotImage } from './snapshot-image';
import { snapshotTexts } from './snapshot-texts';
import type { GallerySnapshot } from './use-snapshots';

interface SnapshotTileProps {
  snapshot: GallerySnapshot;
  isOutdated: boolean;
  onPress: () => void;
}

function SnapshotTile({ snapshot, isOutdated, onPress }: SnapshotTileProps): ReactNode {
  const t = useTexts(galleryTexts);
  const styles = useStyles();
  const title = useTexts(snapshotTexts)(snapshot.kind);
  const time = useFormatters().formatDateTime(snapshot.createdAt);
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View aria-hidden style={styles.picture}>
        <SnapshotImage snapshot={snapshot} size="thumbnail" />
      </View>
      <Row gap="none" justify="space-between" wrap style={styles.caption}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </Row>
      <View style={styles.badges}>
        {isOutdated && <Badge label={t('outdated')} tone="warning" />}
        {snapshot.isPending && (
          <Badge
            label={t(snapshot.isRefused ? 'refused' : 'pending')}
            tone={snapshot.isRefused ? 'danger' : 'warning'}
          />
        )}
      </View>
    </Pressable>
  );
}

/** The list has one column of rows, because FlashList's own columns do not mirror in Hebrew. */
export function SnapshotGrid({
  snapshots,
  outdatedIds,
  onOpen,
}: {
  snapshots: GallerySnapshot[];
  outdatedIds: string[];
  onOpen: (id: string) => void;
}): ReactNode {
  const styles = useStyles();
  const columnCount = useLayout().isPhone ? 2 : 3;
  const rows = Array.from({ length: Math.ceil(snapshots.length / columnCount) }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_cell, columnIndex) => snapshots[rowIndex * columnCount + columnIndex],
    ),
  );
  return (
    <FlashList
      data={rows}
      contentContainerStyle={styles.list}
      renderItem={({ item: row }) => (
        <Row gap="lg" align="flex-start" style={styles.row}>
          {row.map((snapshot, index) =>
            snapshot ? (
              <SnapshotTile
                key={index}
                snapshot={snapshot}
                isOutdated={outdatedIds.includes(snapshot.id)}
                onPress={() => onOpen(snapshot.id)}
              />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </Row>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  list: { padding: SPACING.lg },
  row: { paddingBottom: SPACING.lg },
  cell: { flex: 1, gap: SPACING.xs },
  picture: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  caption: { columnGap: SPACING.sm },
  badges: {
    position: 'absolute',
    top: SPACING.sm,
    start: SPACING.sm,
    gap: SPACING.xs,
    alignItems: 'flex-start',
  },
  pressed: { opacity: PRESSED_OPACITY },
}));
