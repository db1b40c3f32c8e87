import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { IconButton, Row, Text, useTexts } from '../../ui';
import { galleryTexts } from './gallery-texts';

interface SnapshotPagerProps {
  snapshotIds: string[];
  value: string;
  onChange: (snapshotId: string) => void;
}

/** Steps through the pictures, and wraps around at either end. Renders nothing for a single picture. */
export function SnapshotPager({ snapshotIds, value, onChange }: SnapshotPagerProps): ReactNode {
  const t = useTexts(galleryTexts);
  const pictureCount = snapshotIds.length;
  const index = snapshotIds.indexOf(value);
  if (pictureCount < 2) return null;

  function moveBy(offset: number): void {
    onChange(snapshotIds.at((index + offset) % pictureCount) ?? value);
  }
  return (
    <Row justify="center">
      <IconButton icon={ChevronLeft} isIconDirectional label={t('previous')} onPress={() => moveBy(-1)} />
      <Text variant="label" aria-live="polite">
        {t('position', { position: index + 1, pictureCount })}
      </Text>
      <IconButton icon={ChevronRight} isIconDirectional label={t('next')} onPress={() => moveBy(1)} />
    </Row>
  );
}
