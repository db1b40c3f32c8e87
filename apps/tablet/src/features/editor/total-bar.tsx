import { isPriced } from '@pergola/domain/catalog';
import { quoteTotals, type AssembledProject, type Calculation } from '@pergola/engine';
import { memo, type ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { Button, createStyles, Row, SPACING, Stack, Text, useLayout, useTexts } from '../../ui';
import { useFormatters, usePermission, useSession } from '../session';
import { ProjectLinks } from './project-links';
import { editorTexts } from './texts';

function Total({ calculation, align }: { calculation: Calculation; align: 'start' | 'end' }): ReactNode {
  const t = useTexts(editorTexts);
  const { formatMoney } = useFormatters();
  const { defaultVatPct } = useSession().company;
  const { subtotal, problems } = calculation;
  // With a problem the subtotal lacks parts, and the customer may be watching.
  const isQuotable = problems.length === 0;
  const { total } = quoteTotals({ lineTotals: [subtotal], discountPct: '0', vatPct: defaultVatPct });
  return (
    <>
      <Row gap="xs" align="baseline" justify={`flex-${align}`}>
        <Text variant="title" color="onRail" testID="editor-total">
          {isQuotable ? formatMoney(subtotal) : '—'}
        </Text>
        {isQuotable && (
          <Text variant="caption" color="onRailMuted">
            {t('plusVat')}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="onRailMuted" align={align}>
        {isQuotable ? `${formatMoney(total)} ${t('withVat')}` : t('noPrice')}
      </Text>
    </>
  );
}

const QuoteButton = memo(function QuoteButton({ projectId }: { projectId: string }): ReactNode {
  const t = useTexts(editorTexts);
  const navigation = useAppNavigation();
  if (!usePermission('quotes.create')) return null;
  return (
    <Button
      label={t('quote')}
      variant="primary"
      onPress={() => navigation.navigate('QuoteEditor', { projectId })}
    />
  );
});

/** The project's price and the Quote button. In a wide window it also holds the project's links. */
export function TotalBar({
  projectId,
  calculation,
}: {
  projectId: string;
  calculation: AssembledProject;
}): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  if (!isWide && !isPriced(calculation)) return null;
  return (
    <Row gap="lg" style={styles.bar}>
      {isWide && <ProjectLinks projectId={projectId} isInTotalBar />}
      <Stack gap="none" grow>
        {isPriced(calculation) && <Total calculation={calculation} align={isWide ? 'end' : 'start'} />}
      </Stack>
      <QuoteButton projectId={projectId} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs + 2,
    backgroundColor: colors.rail,
    borderBottomWidth: 1,
    borderBottomColor: colors.railSelected,
  },
}));
