import type { Part } from '@pergola/engine';
import { commonTexts, isolateLtr, roleTerms } from '@pergola/locale';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, IconButton, Row, Text, useTexts } from '../../../ui';
import { OverlayCard } from '../overlay';
import { viewerTexts } from './viewer-texts';

export function ProfileCard({ part, onClose }: { part: Part; onClose: () => void }): ReactNode {
  const t = useTexts(viewerTexts);
  const tCommon = useTexts(commonTexts);
  const tRole = useTexts(roleTerms);
  const properties = [
    { label: t('code'), value: isolateLtr(part.itemCode) },
    { label: t('length'), value: t('lengthValue', { lengthMm: part.lengthMm }) },
    { label: t('quantity'), value: part.count },
  ];
  return (
    <OverlayCard role="status" testID="profile-card" gap="none">
      <Row gap="sm">
        <Badge label={part.mark} tone="accent" />
        <Text variant="heading" grow>
          {tRole(part.role)}
        </Text>
        <IconButton icon={X} label={tCommon('close')} onPress={onClose} />
      </Row>
      <Row gap="xl" wrap>
        {properties.map(({ label, value }) => (
          <View key={label}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="heading">{value}</Text>
          </View>
        ))}
      </Row>
    </OverlayCard>
  );
}
