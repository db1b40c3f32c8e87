import { commonTexts } from '@pergola/locale';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button, IconButton, OptionDialog, Row, Stack, Text, useTexts, type ChoiceOption } from '../../../ui';
import type { SeriesForm } from './series-form';

interface AddItemButtonProps {
  label: string;
  options: ChoiceOption<string>[];
  onAdd: (itemId: string) => void;
}

export function AddItemButton({ label, options, onAdd }: AddItemButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function selectItem(itemId: string): void {
    setIsOpen(false);
    onAdd(itemId);
  }
  return (
    <Row>
      <Button label={label} variant="link" icon={Plus} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          onSelect={selectItem}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

interface ItemChoiceFieldsProps {
  form: SeriesForm;
  name: 'slatItemIds' | 'sheetItemIds';
  addLabel: string;
  options: ChoiceOption<string>[];
}

/** The items that a design may choose besides the series' own. */
export function ItemChoiceFields({ form, name, addLabel, options }: ItemChoiceFieldsProps): ReactNode {
  const tCommon = useTexts(commonTexts);
  const { value: itemIds, onChange } = useController({ control: form.control, name }).field;
  return (
    <Stack gap="none">
      {options
        .filter(({ value }) => itemIds.includes(value))
        .map(({ value, label }) => (
          <Row key={value}>
            <Text grow>{label}</Text>
            <IconButton
              icon={X}
              label={`${tCommon('remove')}: ${label}`}
              onPress={() => onChange(itemIds.filter((id) => id !== value))}
            />
          </Row>
        ))}
      <AddItemButton
        label={addLabel}
        options={options.filter(({ value }) => !itemIds.includes(value))}
        onAdd={(itemId) => onChange([...itemIds, itemId])}
      />
    </Stack>
  );
}
