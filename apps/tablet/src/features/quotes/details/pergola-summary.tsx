import { PAPER_COLORS } from '@pergola/documents/paper';
import { layOutAxonometric } from '@pergola/documents/picture';
import { describeDesign } from '@pergola/domain/descriptions';
import type { QuoteContent } from '@pergola/domain/quotes';
import type { Design } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, Row, SPACING, Stack, Text, useLanguage } from '../../../ui';
import { DrawingSvg } from '../../drawing/drawing-svg';

const PICTURE_SIZE = { width: 240, height: 180 };

/** A quoted pergola's picture and specification. */
export function PergolaSummary({ content, design }: { content: QuoteContent; design: Design }): ReactNode {
  const language = useLanguage();
  const assembly = content.assemblies.find(({ designId }) => designId === design.id);
  const drawing = useMemo(() => assembly && layOutAxonometric(assembly, PICTURE_SIZE.width), [assembly]);
  return (
    <Row gap="lg" padding="lg" align="flex-start" wrap>
      <View aria-hidden style={[styles.column, styles.picture]}>
        {drawing && <DrawingSvg drawing={drawing} />}
      </View>
      <Stack gap="none" style={styles.column}>
        {content.designs.length > 1 && (
          <Text variant="strong">{getPergolaName(content.designs, design.id, language)}</Text>
        )}
        {describeDesign(design, content.priceList, language).map(({ label, value }) => (
          <Row key={label} align="flex-start" justify="space-between">
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="label" align="end" grow>
              {value}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: PICTURE_SIZE.width, maxWidth: '100%' },
  picture: {
    height: PICTURE_SIZE.height,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    // A dark frame would vanish on the dark theme's background.
    backgroundColor: PAPER_COLORS.tint,
  },
});
