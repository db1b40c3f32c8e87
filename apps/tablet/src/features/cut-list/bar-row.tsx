import {
  describeBar,
  formatCutRun,
  layOutBar,
  listCutRuns,
  type EndAnglesByMark,
} from '@pergola/documents/bars';
import type { MarkedBar } from '@pergola/engine';
import { isolateLtr } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text, TYPOGRAPHY, useLanguage, useLayout } from '../../ui';
import { DrawingSvg } from '../drawing/drawing-svg';
import { MeasuredView } from '../drawing/measured-view';
import { RuledRow } from './ruled-row';

interface BarRowProps {
  bar: MarkedBar;
  /** The number of identical bars that the row stands for. */
  count: number;
  endTrimMm: number;
  endAnglesByMark: EndAnglesByMark;
  longestStockMm: number;
  /** Controls beside the cuts, or under them where they do not fit. */
  children?: ReactNode;
}

export function BarRow({
  bar,
  count,
  endTrimMm,
  endAnglesByMark,
  longestStockMm,
  children,
}: BarRowProps): ReactNode {
  const language = useLanguage();
  const runs = listCutRuns(bar, endAnglesByMark);
  const { isPhone } = useLayout();
  const { fontSize } = isPhone ? TYPOGRAPHY.caption : TYPOGRAPHY.body;
  return (
    <RuledRow>
      <Stack gap="sm" grow>
        <Row>
          <Text variant="title">{isolateLtr(`× ${count}`)}</Text>
          <Text color="textMuted" align="end" grow>
            {describeBar(bar, language)}
          </Text>
        </Row>
        <View aria-hidden style={styles.diagram}>
          <MeasuredView>
            {(size) => (
              <DrawingSvg drawing={layOutBar(bar, runs, endTrimMm, { ...size, fontSize, longestStockMm })} />
            )}
          </MeasuredView>
        </View>
        <Row wrap gap="sm" justify="space-between">
          <Row wrap gap="xl" style={styles.cuts}>
            {runs.map((run, index) => (
              <Text key={index} variant={isPhone ? 'heading' : 'title'}>
                {formatCutRun(run)}
              </Text>
            ))}
          </Row>
          {children}
        </Row>
      </Stack>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  // In a right-to-left paragraph, the label "2-A1 · 2490" would read "A1 · 2490-2".
  diagram: { height: 40, writingDirection: 'ltr' },
  cuts: { rowGap: 0, maxWidth: '100%' },
});
