import { commonTexts, foldSearchText } from '@pergola/locale';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Checkable } from './checkable';
import type { ChoiceOption, ChoiceProps } from './choices';
import { Dialog } from './dialog';
import { Field } from './field';
import { formTexts } from './form-texts';
import { Icon } from './icon';
import { useTexts } from './language';
import { Stack } from './layout';
import { Text } from './text';
import { SearchField } from './text-field';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from './theme';

const SEARCH_THRESHOLD = 10;
const MAX_VISIBLE_OPTIONS = 60;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly ChoiceOption<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** A dialog that opens over this one. */
  children?: ReactNode;
}

export function OptionDialog<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionDialogProps<Value>): ReactNode {
  const t = useTexts(commonTexts);
  const tForm = useTexts(formTexts);
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const query = foldSearchText(searchText);
  const matches =
    query === ''
      ? options
      : options.filter((option) =>
          foldSearchText(`${option.label} ${option.description ?? ''}`).includes(query),
        );
  return (
    <Dialog title={title} onClose={onClose}>
      {options.length > SEARCH_THRESHOLD && (
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <Checkable
            key={String(option.value)}
            role="radio"
            isChecked={option.value === value}
            selectsOnArrowKey={false}
            onPress={() => onSelect(option.value)}
            style={({ pressed }) => [
              styles.row,
              option.value === value && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            {option.icon && <Icon source={option.icon} />}
            <Stack gap="none" grow>
              <Text variant="strong">{option.label}</Text>
              {option.description ? (
                <Text variant="caption" color="textMuted">
                  {option.description}
                </Text>
              ) : null}
            </Stack>
            {option.value === value && <Icon source={Check} color="accent" />}
          </Checkable>
        ))}
      </View>
      {matches.length === 0 && <Text color="textMuted">{tForm('noMatches')}</Text>}
      {matches.length > MAX_VISIBLE_OPTIONS && <Text color="textMuted">{tForm('moreMatches')}</Text>}
      {children}
    </Dialog>
  );
}

/** One choice among many, picked in a searchable dialog. */
export function Select<Value>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChoiceProps<Value>): ReactNode {
  const t = useTexts(commonTexts);
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? t('choose');

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${selectedLabel}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          styles.row,
          styles.box,
          disabled && styles.disabled,
          pressed && styles.pressed,
        ]}
      >
        <Text grow>{selectedLabel}</Text>
        {!disabled && <Icon source={ChevronDown} color="textMuted" />}
      </Pressable>
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  box: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  disabled: { backgroundColor: colors.background, borderColor: colors.rule },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
