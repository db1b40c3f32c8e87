import { MAX_SLAT_PATTERN_LENGTH } from '@pergola/engine';
import { commonTexts } from '@pergola/locale';
import ListPlus from 'lucide-react-native/icons/list-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Field, IconButton, Row, Select, useTexts, type ChoiceOption } from '../../../ui';
import { controlTexts } from './texts';

interface SlatPatternFieldsProps {
  /** Item ids, in the order in which they repeat. */
  pattern: string[];
  options: ChoiceOption<string>[];
  onChange: (pattern: string[]) => void;
}

export function SlatPatternFields({ pattern, options, onChange }: SlatPatternFieldsProps): ReactNode {
  const t = useTexts(controlTexts);
  const tCommon = useTexts(commonTexts);
  return pattern.map((itemId, slatIndex) => {
    const label = pattern.length === 1 ? t('slat') : t('numberedSlat', { number: slatIndex + 1 });
    return (
      <Field key={slatIndex} isInline label={label}>
        <Row gap="xs">
          <Select
            grow
            isLabelHidden
            label={label}
            value={itemId}
            options={options}
            onChange={(selectedId) =>
              onChange(pattern.map((id, index) => (index === slatIndex ? selectedId : id)))
            }
          />
          {slatIndex === 0 ? (
            <IconButton
              icon={ListPlus}
              label={t('addSlat')}
              disabled={pattern.length >= MAX_SLAT_PATTERN_LENGTH}
              onPress={() => onChange([...pattern, ...pattern.slice(-1)])}
            />
          ) : (
            <IconButton
              icon={X}
              label={`${tCommon('remove')}: ${label}`}
              onPress={() => onChange(pattern.filter((_, index) => index !== slatIndex))}
            />
          )}
        </Row>
      </Field>
    );
  });
}
