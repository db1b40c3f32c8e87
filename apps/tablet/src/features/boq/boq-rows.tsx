import { describeCoating, explainQuantity } from '@pergola/domain/descriptions';
import { EXTRA_KINDS, type BoqLine, type Category, type DecimalString } from '@pergola/engine';
import {
  categoryTerms,
  formatDecimal,
  getLocalizedName,
  isolateLtr,
  scopeTerms,
  unitTerms,
} from '@pergola/locale';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import {
  Badge,
  createStyles,
  Row,
  SPACING,
  Stack,
  Text,
  TOUCH_TARGET,
  useLanguage,
  useLayout,
  useTexts,
} from '../../ui';
import { useFormatters } from '../session';
import { boqTexts } from './texts';

export function CategoryRow({ category, total }: { category: Category; total: DecimalString }): ReactNode {
  const t = useTexts(boqTexts);
  const tCategory = useTexts(categoryTerms);
  const styles = useStyles();
  const { isPhone } = useLayout();
  const { formatMoney } = useFormatters();
  return (
    <Row style={styles.category}>
      <Text variant="heading" role="heading" aria-level={2} grow>
        {tCategory(category)}
      </Text>
      {!isPhone &&
        [t('qty'), t('unitPrice')].map((heading) => (
          <Text key={heading} variant="caption" color="textMuted" align="end" style={styles.column}>
            {heading}
          </Text>
        ))}
      <Text variant="heading" align="end" style={styles.totalColumn}>
        {formatMoney(total)}
      </Text>
    </Row>
  );
}

interface LineRowProps {
  line: BoqLine;
  /** Given when the project has several pergolas. */
  pergolaName: string | undefined;
  /** Omitted when the member cannot change the line. */
  onPress: (() => void) | undefined;
}

export function LineRow({ line, pergolaName, onPress }: LineRowProps): ReactNode {
  const t = useTexts(boqTexts);
  const tUnit = useTexts(unitTerms);
  const tScope = useTexts(scopeTerms);
  const styles = useStyles();
  const language = useLanguage();
  const { isPhone } = useLayout();
  const { formatMoney, formatUnitPrice } = useFormatters();
  const qty = `${formatDecimal(line.qty)} ${tUnit(line.unit)}`;
  const unitPrice = formatUnitPrice(line.unitPrice);
  const details = [
    pergolaName,
    line.itemCode && isolateLtr(line.itemCode),
    EXTRA_KINDS.some((kind) => kind === line.scope) && tScope(line.scope),
    line.coating && describeCoating(line.coating, language),
  ].filter(Boolean);
  const explanation = (
    <Text variant="caption" color="textMuted">
      {[...details, explainQuantity(line, language)].join(' · ')}
    </Text>
  );

  return (
    <Pressable
      role={onPress && 'button'}
      disabled={onPress === undefined}
      onPress={onPress}
      testID="boq-line"
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Row gap="sm" wrap style={styles.name}>
            <Text variant="strong">{getLocalizedName(line, language)}</Text>
            {line.override && (
              <Badge
                tone={line.override.isStale ? 'warning' : 'accent'}
                label={t(line.override.isStale ? 'staleOverride' : 'overridden')}
              />
            )}
          </Row>
          {isPhone ? <Text variant="label">{`${qty} × ${unitPrice}`}</Text> : explanation}
        </Stack>
        {!isPhone && (
          <>
            <Text align="end" style={styles.column} testID="line-qty">
              {qty}
            </Text>
            <Text align="end" style={styles.column}>
              {unitPrice}
            </Text>
          </>
        )}
        <Text variant="strong" align="end" style={styles.totalColumn} testID="line-total">
          {formatMoney(line.lineTotal)}
        </Text>
      </Row>
      {isPhone && explanation}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  category: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, backgroundColor: colors.surfaceSunken },
  line: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  pressed: { backgroundColor: colors.surfaceSunken },
  // As tall as a badge, since FlashList does not measure again after a change of one point.
  name: { minHeight: 24 },
  column: { minWidth: 96, flexShrink: 0 },
  totalColumn: { minWidth: 112, flexShrink: 0 },
}));
