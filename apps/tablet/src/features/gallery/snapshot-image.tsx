import type { Snapshot, SnapshotSize } from '@pergola/domain/snapshots';
import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { createStyles, Icon, SPACING, Text, useTexts } from '../../ui';
import { useApi } from '../session';
import { useSync } from '../sync';
import { loadSnapshotUri } from './snapshot-files';
import { snapshotTexts } from './snapshot-texts';

/** Fills its parent. A thumbnail is cropped to it, and a full-size image is fitted inside it. */
export function SnapshotImage({ snapshot, size }: { snapshot: Snapshot; size: SnapshotSize }): ReactNode {
  const t = useTexts(snapshotTexts);
  const styles = useStyles();
  const api = useApi();
  const files = useSync().getProjectFiles(snapshot.projectId);
  const { data: uri, isError } = useQuery({
    queryKey: ['snapshot-uri', snapshot.id, size],
    queryFn: () => loadSnapshotUri({ api, files }, snapshot, size),
    staleTime: Infinity,
    meta: { persist: false },
  });

  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          alt={t(snapshot.kind)}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isError && (
        <>
          <Icon source={ImageOff} color="textMuted" />
          <Text variant="caption" color="textMuted" align="center">
            {t('notLoaded')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.surfaceSunken,
  },
}));
