import type { Calculation } from '@pergola/engine';
import { isolateLtr } from '@pergola/locale';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { Button, Row, Stack, Text, useLayout, useTexts } from '../../ui';
import { useFormatters, usePermission } from '../session';
import { boqTexts } from './texts';

interface BoqFooterProps {
  projectId: string;
  calculation: Calculation;
  onAddLine: () => void;
}

export function BoqFooter({ projectId, calculation, onAddLine }: BoqFooterProps): ReactNode {
  const t = useTexts(boqTexts);
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { formatMoney } = useFormatters();
  const canAdd = usePermission('boq.create');
  const canQuote = usePermission('quotes.create');
  return (
    <Row>
      {canAdd && (
        <Button
          label={t('addLine')}
          icon={Plus}
          variant="primary"
          isLabelHidden={isPhone}
          onPress={onAddLine}
        />
      )}
      <Text variant="caption" color="textMuted" grow>
        {t('engineVersion', { version: isolateLtr(calculation.calcVersion) })}
      </Text>
      <Stack gap="none">
        <Text variant="caption" color="textMuted" align="end">
          {t('subtotal')}
        </Text>
        <Text variant="title" align="end" testID="boq-subtotal">
          {formatMoney(calculation.subtotal)}
        </Text>
      </Stack>
      {canQuote && !isPhone && (
        <Button label={t('quote')} onPress={() => navigation.navigate('QuoteEditor', { projectId })} />
      )}
    </Row>
  );
}
