import { commonTexts } from '@pergola/locale';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useDirection, useTexts } from './language';
import { layoutBoundaryStyles } from './layout-boundary';
import { useSubmitOnEnter } from './submit-scope';
import { Text } from './text';
import { scaleWithBrowserFont } from './text-scale';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY, useColors } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A unit shown after the text. */
  unit?: string;
  /** Controls inside the border, such as stepper buttons. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For numbers, phone numbers, emails and codes, which read left to right in both languages. */
  isLtr?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  isInline,
  hint,
  error,
  grow,
  unit,
  leading,
  trailing,
  isLtr,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const direction = useDirection();
  const submitProps = useSubmitOnEnter();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isInline={isInline}
      hint={hint}
      error={error}
      grow={grow}
    >
      <View
        style={[
          styles.box,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <View style={[styles.inputArea, !inputProps.multiline && layoutBoundaryStyles.parent]}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colors.textMuted}
            // iOS keeps a multiline field's caret above the keyboard only if the field itself does not scroll.
            scrollEnabled={false}
            {...submitProps}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              styles[direction],
              isLtr && styles.ltrContent,
              inputProps.multiline ? styles.multiline : layoutBoundaryStyles.input,
            ]}
          />
        </View>
        {unit ? (
          <Text variant="caption" color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField(
  props: TextFieldProps & { value: string; onChangeText: (text: string) => void },
): ReactNode {
  const t = useTexts(commonTexts);
  const styles = useStyles();
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      maxLength={100}
      leading={
        <View style={styles.searchIcon}>
          <Icon source={Search} color="textMuted" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label={t('clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  readOnly: { backgroundColor: colors.background, borderColor: colors.rule },
  focused: { borderColor: colors.text, outlineColor: colors.text, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  inputArea: { flex: 1 },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: scaleWithBrowserFont(TYPOGRAPHY.body.fontSize),
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Unlike Text, TextInput is aligned physically on every platform.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  ltrContent: { writingDirection: 'ltr' },
  multiline: { minHeight: TOUCH_TARGET * 2, paddingVertical: SPACING.sm, textAlignVertical: 'top' },
  unit: { paddingEnd: SPACING.md, flexShrink: 0 },
  searchIcon: { paddingStart: SPACING.md },
}));
