import { isQuoteAcceptable, type Quote } from '@pergola/domain/quotes';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation';
import { Button, useLayout, useTexts } from '../../../ui';
import { usePermission } from '../../session';
import { signingTexts } from './signing-texts';

/** Renders nothing when the member or the quote cannot take a signature. */
export function SignButton({ quote }: { quote: Quote }): ReactNode {
  const t = useTexts(signingTexts);
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  if (!usePermission('quotes.edit') || !isQuoteAcceptable(quote, new Date())) return null;
  return (
    <Button
      label={t('sign')}
      icon={PenLine}
      variant={quote.status === 'sent' ? 'primary' : 'secondary'}
      grow={isPhone}
      onPress={() => navigation.navigate('QuoteSigning', { quoteId: quote.id })}
    />
  );
}
