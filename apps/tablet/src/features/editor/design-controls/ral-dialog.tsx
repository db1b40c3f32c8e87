import { commonTexts } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { Button, Dialog, TextField, useTexts } from '../../../ui';
import { controlTexts } from './texts';

const RAL_NUMBER = /^\s*(?:ral)?\s*([1-9]\d{3})\s*$/i;

interface RalDialogProps {
  onSelect: (colorCode: string) => void;
  onClose: () => void;
}

export function RalDialog({ onSelect, onClose }: RalDialogProps): ReactNode {
  const t = useTexts(controlTexts);
  const tCommon = useTexts(commonTexts);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const ralNumber = RAL_NUMBER.exec(text)?.[1];

  function submitNumber(): void {
    setIsSubmitted(true);
    if (ralNumber === undefined) return;
    onSelect(`RAL ${ralNumber}`);
    onClose();
  }

  return (
    <Dialog
      title={t('otherRal')}
      onClose={onClose}
      actions={<Button label={tCommon('done')} variant="primary" onPress={submitNumber} />}
    >
      <TextField
        isLtr
        autoFocus
        inputMode="numeric"
        maxLength={10}
        label={t('ralNumber')}
        hint={t('ralHint')}
        error={isSubmitted && ralNumber === undefined ? t('invalidRal') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitNumber}
      />
    </Dialog>
  );
}
