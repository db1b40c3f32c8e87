import { calculateMargin, type Margin } from '@pergola/domain/catalog';
import type { BoqLine, DecimalString } from '@pergola/engine';
import { isolateLtr } from '@pergola/locale';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { Button, Notice, Panel, QueryView, Row, Stack, useTexts, ValueRow } from '../../ui';
import { useFormatters, usePermission } from '../session';
import { marginTexts } from './margin-texts';
import { useCostVisibility } from './use-cost-visibility';
import { useItemCosts } from './use-item-costs';

interface MarginPanelProps {
  lines: BoqLine[];
  /** The price after discount and before VAT. */
  revenue: DecimalString;
}

function MarginFigures({ figures, revenue }: { figures: Margin; revenue: DecimalString }): ReactNode {
  const t = useTexts(marginTexts);
  const { formatMoney } = useFormatters();
  const { cost, margin, marginPct, uncostedLineCount } = figures;
  const marginLabel = marginPct === null ? t('margin') : `${t('margin')} ${isolateLtr(`${marginPct}%`)}`;
  return (
    <Stack gap="sm">
      <ValueRow label={t('revenue')} value={formatMoney(revenue)} />
      <ValueRow label={t('cost')} value={formatMoney(cost)} testID="cost" />
      <ValueRow label={marginLabel} value={formatMoney(margin)} isTotal testID="margin" />
      {uncostedLineCount > 0 && (
        <Notice tone="warning" message={t('uncostedLines', { count: uncostedLineCount })} />
      )}
    </Stack>
  );
}

function LoadedMargin({ lines, revenue }: MarginPanelProps): ReactNode {
  return (
    <QueryView query={useItemCosts()}>
      {(costs) => <MarginFigures figures={calculateMargin(lines, costs, revenue)} revenue={revenue} />}
    </QueryView>
  );
}

/** Renders nothing without `boq.pricelist`, and fetches costs only when asked for. */
export function MarginPanel(props: MarginPanelProps): ReactNode {
  const t = useTexts(marginTexts);
  const [isVisible, setIsVisible] = useCostVisibility();
  if (!usePermission('boq.pricelist')) return null;

  if (!isVisible) {
    return (
      <Row>
        <Button label={t('show')} variant="plain" icon={Eye} onPress={() => setIsVisible(true)} />
      </Row>
    );
  }
  return (
    <Panel
      title={t('title')}
      action={<Button label={t('hide')} variant="plain" icon={EyeOff} onPress={() => setIsVisible(false)} />}
    >
      <LoadedMargin {...props} />
    </Panel>
  );
}
