import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Checkable, createStyles, Icon, PRESSED_OPACITY, RADIUS, Row, Text, useTexts } from '../../ui';
import { cutListTexts } from './texts';

/** Larger than other targets, for a gloved finger. */
const BOX_SIZE = 60;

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

/** A box to tick for each of a row's identical bars. */
export function BarTicks({ groupKey, groupName, barIndexes, tickOff }: BarTicksProps): ReactNode {
  const t = useTexts(cutListTexts);
  const styles = useStyles();
  return (
    <Row wrap gap="sm" style={styles.boxes}>
      {barIndexes.map((barIndex) => {
        const isCut = tickOff.isCut(groupKey, barIndex);
        return (
          <Checkable
            key={barIndex}
            role="checkbox"
            aria-label={t('barNumber', { number: barIndex + 1, groupName })}
            isChecked={isCut}
            disabled={tickOff.onChange === undefined}
            onPress={() => tickOff.onChange?.(groupKey, barIndex, !isCut)}
            style={({ pressed }) => [styles.box, isCut && styles.ticked, pressed && styles.pressed]}
          >
            {isCut ? (
              <Icon source={Check} color="success" size={32} />
            ) : (
              <Text variant="title" color="textMuted">
                {barIndex + 1}
              </Text>
            )}
          </Checkable>
        );
      })}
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
