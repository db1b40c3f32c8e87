import { isPriced } from '@pergola/domain/catalog';
import { quoteTotals, type AssembledProject } from '@pergola/engine';
import { useAtomValue, type Atom } from 'jotai';
import { memo, type ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { Button, createStyles, Row, SPACING, Stack, Text, useAtomSlice, useTexts } from '../../ui';
import { useFormatters, usePermission, useSession } from '../session';
import { editorTexts } from './texts';

function Total({
  calculationAtom,
  align,
}: {
  calculationAtom: Atom<AssembledProject>;
  align: 'start' | 'end';
}): ReactNode {
  const t = useTexts(editorTexts);
  const { formatMoney } = useFormatters();
  const { defaultVatPct } = useSession().company;
  const calculation = useAtomValue(calculationAtom);
  if (!isPriced(calculation)) return null;
  const { subtotal, problems } = calculation;
  // With a problem the subtotal lacks parts, and the customer may be watching.
  const isQuotable = problems.length === 0;
  const { total } = quoteTotals({ lineTotals: [subtotal], discountPct: '0', vatPct: defaultVatPct });
  return (
    <Stack gap="none" grow>
      <Row wrap gap="xs" align="baseline" justify={`flex-${align}`}>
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
    </Stack>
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

interface TotalBarProps {
  projectId: string;
  calculationAtom: Atom<AssembledProject>;
  /** Given where the window has room for them. */
  links: ReactNode;
}

/** The project's price, for a member who may see it, and the Quote button. */
export function TotalBar({ projectId, calculationAtom, links }: TotalBarProps): ReactNode {
  const styles = useStyles();
  const hasPrice = useAtomSlice(calculationAtom, isPriced);
  if (!links && !hasPrice) return null;
  return (
    <Row gap="sm" style={styles.bar}>
      {links}
      <Total calculationAtom={calculationAtom} align={links ? 'end' : 'start'} />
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
