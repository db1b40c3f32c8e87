import { commonTexts } from '@pergola/locale';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Checkable, createStyles, Icon, PRESSED_OPACITY, RADIUS, Row, Text, useTexts } from '../../ui';
import { cutListTexts } from './texts';

/** Larger than other targets, for a gloved finger. */
const BOX_SIZE = 60;
const MIN_BAR_COUNT_FOR_ALL = 3;

/** A bar is identified by its group's key and its index in the group's `bars`. */
export interface TickOff {
  isCut(groupKey: string, barIndex: number): boolean;
  /** Omit it to show progress that the member cannot change. */
  onChange?: (groupKey: string, barIndex: number, isCut: boolean) => void;
}

interface BarTicksProps {
  groupKey: string;
  groupName: string;
  barIndexes: number[];
  tickOff: TickOff;
}

interface TickBoxProps {
  label: string;
  text: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

function TickBox({ label, text, isChecked, disabled, onChange }: TickBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Checkable
      role="checkbox"
      aria-label={label}
      isChecked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.box, isChecked && styles.ticked, pressed && styles.pressed]}
    >
      {isChecked ? (
        <Icon source={Check} color="success" size={32} />
      ) : (
        <Text variant="title" color="textMuted">
          {text}
        </Text>
      )}
    </Checkable>
  );
}

/** A box to tick for each of a row's identical bars, and one for all of them. */
export function BarTicks({ groupKey, groupName, barIndexes, tickOff }: BarTicksProps): ReactNode {
  const t = useTexts(cutListTexts);
  const tCommon = useTexts(commonTexts);
  const styles = useStyles();
  const disabled = tickOff.onChange === undefined;

  function setBarsCut(indexes: number[], isCut: boolean): void {
    for (const barIndex of indexes) {
      if (tickOff.isCut(groupKey, barIndex) !== isCut) tickOff.onChange?.(groupKey, barIndex, isCut);
    }
  }

  return (
    <Row wrap gap="sm" style={styles.boxes}>
      {barIndexes.map((barIndex) => (
        <TickBox
          key={barIndex}
          label={t('barNumber', { number: barIndex + 1, groupName })}
          text={String(barIndex + 1)}
          isChecked={tickOff.isCut(groupKey, barIndex)}
          disabled={disabled}
          onChange={(isCut) => setBarsCut([barIndex], isCut)}
        />
      ))}
      {!disabled && barIndexes.length >= MIN_BAR_COUNT_FOR_ALL && (
        <TickBox
          label={t('allBars', { count: barIndexes.length, groupName })}
          text={tCommon('all')}
          isChecked={barIndexes.every((barIndex) => tickOff.isCut(groupKey, barIndex))}
          onChange={(isCut) => setBarsCut(barIndexes, isCut)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  boxes: { maxWidth: '100%' },
  box: {
    minWidth: BOX_SIZE,
    minHeight: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  ticked: { backgroundColor: colors.successSoft, borderColor: colors.success },
  pressed: { opacity: PRESSED_OPACITY },
}));
