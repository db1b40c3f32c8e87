import type { MonthlyTotal } from '@pergola/api/routes/quotes';
import { sumDecimals } from '@pergola/engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, Panel, Row, Stack, Text, useLayout, useTexts } from '../../../ui';
import { useFormatters } from '../../session';
import { listTexts } from './list-texts';

const SERIES = ['quoted', 'won'] as const;
const PLOT_HEIGHT = 84;

export function MonthlyChart({ months }: { months: MonthlyTotal[] }): ReactNode {
  const t = useTexts(listTexts);
  const styles = useStyles();
  const { isPhone } = useLayout();
  const { formatMoney } = useFormatters();
  const monthNames = t('monthNames').split(' ');
  const maxAmount = Math.max(...months.flatMap((month) => [Number(month.quoted), Number(month.won)]));
  if (maxAmount <= 0) return null;
  const [Layout, Legend] = isPhone ? [Stack, Row] : [Row, Stack];

  return (
    <Panel>
      <Layout gap={isPhone ? 'md' : 'xxl'}>
        <Stack gap="xs">
          <Text variant="label" color="textMuted">
            {t('chartTitle')}
          </Text>
          <Legend gap={isPhone ? 'xl' : 'xs'}>
            {SERIES.map((series) => (
              <View key={series}>
                <Row gap="sm">
                  <View style={[styles.swatch, styles[series]]} />
                  <Text variant="caption">{t(series)}</Text>
                </Row>
                <Text variant="heading">
                  {formatMoney(sumDecimals(months.map((month) => month[series])).toFixed(2))}
                </Text>
              </View>
            ))}
          </Legend>
        </Stack>
        <Row gap="none" grow={!isPhone}>
          {months.map((month) => {
            const monthName = monthNames[Number(month.month.slice(-2)) - 1];
            const amounts = SERIES.map((series) => `${t(series)} ${formatMoney(month[series])}`);
            return (
              <Stack
                key={month.month}
                role="img"
                aria-label={[monthName, ...amounts].join(', ')}
                accessible
                gap="xs"
                grow
              >
                <Row gap="xs" align="flex-end" justify="center" style={styles.plot}>
                  {SERIES.map((series) => (
                    <View
                      key={series}
                      style={[
                        styles.bar,
                        styles[series],
                        { height: (PLOT_HEIGHT * Number(month[series])) / maxAmount },
                      ]}
                    />
                  ))}
                </Row>
                <Text variant="caption" color="textMuted" align="center">
                  {monthName}
                </Text>
              </Stack>
            );
          })}
        </Row>
      </Layout>
    </Panel>
  );
}

const useStyles = createStyles((colors) => ({
  plot: { height: PLOT_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: { width: '28%', maxWidth: 36 },
  swatch: { width: 10, height: 10 },
  quoted: { backgroundColor: colors.border },
  won: { backgroundColor: colors.accent },
}));
