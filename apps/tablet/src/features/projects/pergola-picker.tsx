import type { Design } from '@pergola/engine';
import { defineTexts, getPergolaName } from '@pergola/locale';
import type { ReactNode } from 'react';

import { ChoiceGroup, useLanguage, useTexts } from '../../ui';

const texts = defineTexts({ pergola: { en: 'Pergola', he: 'פרגולה' } });

interface PergolaPickerProps {
  designs: Design[];
  selectedDesignId: string | undefined;
  onSelect: (designId: string) => void;
}

export function PergolaPicker({ designs, selectedDesignId = '', onSelect }: PergolaPickerProps): ReactNode {
  const t = useTexts(texts);
  const language = useLanguage();
  return (
    <ChoiceGroup
      label={t('pergola')}
      isLabelHidden
      appearance="chips"
      options={designs.map(({ id }) => ({ value: id, label: getPergolaName(designs, id, language) }))}
      value={selectedDesignId}
      onChange={onSelect}
    />
  );
}
