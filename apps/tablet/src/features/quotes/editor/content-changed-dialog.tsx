import type { QuoteContent } from '@pergola/domain/quotes';
import { describeQuoteChanges } from '@pergola/domain/quotes/content';
import type { ReactNode } from 'react';

import { Button, Dialog, Text, useLanguage, useTexts } from '../../../ui';
import { ChangeList } from '../change-list';
import { quoteEditorTexts } from './editor-texts';

interface ContentChangedDialogProps {
  shownContent: QuoteContent;
  serverContent: QuoteContent;
  onGenerate: () => void;
  onClose: () => void;
}

export function ContentChangedDialog({
  shownContent,
  serverContent,
  onGenerate,
  onClose,
}: ContentChangedDialogProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const language = useLanguage();
  return (
    <Dialog
      title={t('differenceTitle')}
      onClose={onClose}
      actions={<Button label={t('generateUpdated')} variant="primary" onPress={onGenerate} />}
    >
      <Text>{t('differenceMessage')}</Text>
      <ChangeList changes={describeQuoteChanges(shownContent, serverContent, language)} />
    </Dialog>
  );
}
