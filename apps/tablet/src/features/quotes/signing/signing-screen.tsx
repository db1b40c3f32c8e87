import { signerSchema } from '@pergola/api/routes/quote-schemas';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { getAcceptanceStatement } from '@pergola/documents/quote';
import {
  getDisplayStatus,
  getQuoteTitle,
  isQuoteAcceptable,
  quoteStatusTexts,
  type Quote,
  type QuoteContent,
  type Signer,
} from '@pergola/domain/quotes';
import { commonTexts } from '@pergola/locale';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { Screen, useAppNavigation, type ScreenProps } from '../../../navigation';
import {
  Button,
  CONTENT_MAX_WIDTH,
  EmptyState,
  ErrorNotice,
  Field,
  FormField,
  Row,
  SPACING,
  Text,
  useLanguage,
  useSchemaForm,
  useTexts,
} from '../../../ui';
import { PendingScreen } from '../../requests/pending-screen';
import { useIsOnline } from '../../sync';
import { useQuote } from '../quote-queries';
import { useQuoteMutation } from '../use-quote-mutation';
import { LanguageScope } from './language-scope';
import { SignaturePad } from './signature-pad';
import { signingTexts } from './signing-texts';

/** The customer holds the tablet, so the form is in the quote's language. */
function SigningForm({ quote, content }: { quote: Quote; content: QuoteContent }): ReactNode {
  const { language } = quote;
  const t = signingTexts[language];
  const tCommon = commonTexts[language];
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const title = getQuoteTitle(quote, useLanguage());
  const statement = getAcceptanceStatement(content, getQuoteTitle(quote, language));
  const [isDrawing, setIsDrawing] = useState(false);
  const form = useSchemaForm(signerSchema, { signerName: quote.customerName, signature: [] });
  const {
    field: { value: signature, onChange: setSignature },
    fieldState,
  } = useController({ control: form.control, name: 'signature' });
  const accept = useQuoteMutation<Signer>(
    (api, signer) => api.call(quoteRoutes.acceptQuote, { params: { id: quote.id }, body: { signer } }),
    () => navigation.popTo('Quote', { quoteId: quote.id }),
  );

  // A stroke must not start the swipe that goes back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function changeDrawingState(isNowDrawing: boolean): void {
    setIsDrawing(isNowDrawing);
    if (!isNowDrawing) Keyboard.dismiss();
  }

  const footer = (
    <LanguageScope language={language} style={styles.footer}>
      <ErrorNotice error={accept.error} />
      <Row justify="flex-end" wrap>
        {!isOnline && <Text color="textMuted">{tCommon('needsConnection')}</Text>}
        <Button label={tCommon('clear')} variant="plain" icon={Eraser} onPress={() => setSignature([])} />
        <Button
          label={t('accept')}
          variant="primary"
          disabled={!isOnline}
          isBusy={accept.isPending}
          onPress={form.handleSubmit((signer) => accept.mutate(signer))}
        />
      </Row>
    </LanguageScope>
  );

  return (
    <Screen title={title} subtitle={quote.projectName} layout="fill" footer={footer}>
      <ScrollView scrollEnabled={!isDrawing} keyboardShouldPersistTaps="handled">
        <LanguageScope language={language} style={styles.column}>
          <Text variant="heading">{statement}</Text>
          <Row>
            <Button
              label={t('readQuote')}
              variant="link"
              icon={FileText}
              onPress={() => navigation.navigate('QuoteDocument', { quoteId: quote.id })}
            />
          </Row>
          <FormField control={form.control} name="signerName" label={t('signerName')} autoComplete="off" />
          <Field
            label={t('signature')}
            hint={t('signatureHint')}
            error={fieldState.error && t('signatureHint')}
          >
            <SignaturePad value={signature} onChange={setSignature} onDrawingChange={changeDrawingState} />
          </Field>
        </LanguageScope>
      </ScrollView>
    </Screen>
  );
}

export function SigningScreen({ quoteId }: ScreenProps<'QuoteSigning'>): ReactNode {
  const t = useTexts(signingTexts);
  const tStatus = useTexts(quoteStatusTexts);
  const navigation = useAppNavigation();
  const query = useQuote(quoteId);
  const quote = query.data;
  if (quote === undefined) return <PendingScreen title={t('sign')} query={query} />;
  if (quote.copy && isQuoteAcceptable(quote, new Date()))
    return <SigningForm quote={quote} content={quote.copy.content} />;
  return (
    <Screen title={t('sign')}>
      <EmptyState icon={FileText} title={tStatus(getDisplayStatus(quote, new Date()))}>
        <Button label={t('openQuote')} onPress={() => navigation.popTo('Quote', { quoteId })} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  column: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH.narrow,
    alignSelf: 'center',
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
});
