import {
  MAX_DISCOUNT_DECIMAL_PLACES,
  quoteFieldTexts,
  type QuoteContent,
  type QuoteSettings,
} from '@pergola/domain/quotes';
import { findDiscountForFinalPrice } from '@pergola/domain/quotes/prices';
import { getCurrencySymbol } from '@pergola/locale';
import Big from 'big.js';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { DecimalField, FormField, Panel, Row, useTexts } from '../../../ui';
import { useFormatters } from '../../session';
import { TotalsRows } from '../totals-rows';
import { quoteEditorTexts } from './editor-texts';

interface PricePanelProps {
  form: UseFormReturn<QuoteSettings>;
  content: QuoteContent;
}

interface TypedPrice {
  value: string;
  isValid: boolean;
  /** The discount before typing began. It applies again while the text is not a price. */
  previousDiscountPct: string;
}

function FinalPriceField({ form, content }: PricePanelProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const { formatMoney } = useFormatters();
  const [typedPrice, setTypedPrice] = useState<TypedPrice | null>(null);
  const { subtotal, total } = content.totals;

  function changePrice(finalPrice: string, isNumber: boolean): void {
    const isValid = isNumber && new Big(finalPrice).gte(0);
    const previousDiscountPct = typedPrice?.previousDiscountPct ?? content.discountPct;
    setTypedPrice({ value: finalPrice, isValid, previousDiscountPct });
    form.setValue(
      'discountPct',
      isValid
        ? findDiscountForFinalPrice({ subtotal, vatPct: content.vatPct, finalPrice })
        : previousDiscountPct,
    );
  }

  function getHint(): string {
    if (!typedPrice?.isValid || new Big(total).eq(typedPrice.value)) return t('finalPriceHint');
    return t(content.discountPct === '0' ? 'aboveFullPrice' : 'nearestPrice', { total: formatMoney(total) });
  }

  return (
    <DecimalField
      label={t('finalPrice')}
      unit={getCurrencySymbol(content.company.currency)}
      hint={getHint()}
      value={typedPrice?.value ?? total}
      onChange={changePrice}
      onBlur={() => setTypedPrice(null)}
    />
  );
}

export function PricePanel({ form, content }: PricePanelProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const tField = useTexts(quoteFieldTexts);
  return (
    <Panel title={t('price')}>
      <Row align="flex-start">
        <FormField
          control={form.control}
          name="discountPct"
          kind="decimal"
          decimalPlaces={MAX_DISCOUNT_DECIMAL_PLACES}
          label={tField('discount')}
          unit="%"
          grow
        />
        <FormField control={form.control} name="vatPct" kind="decimal" label={tField('vat')} unit="%" grow />
      </Row>
      <FinalPriceField form={form} content={content} />
      <TotalsRows content={content} />
    </Panel>
  );
}
