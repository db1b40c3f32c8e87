import { RAL_SWATCHES, WOOD_SWATCHES, type Coating, type Swatch } from '@pergola/engine';
import { describeCoating } from '@pergola/domain/descriptions';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  Checkable,
  createStyles,
  IconButton,
  PRESSED_OPACITY,
  RADIUS,
  Row,
  Stack,
  Text,
  TOUCH_TARGET,
  useLanguage,
  useTexts,
} from '../../../ui';
import { RalDialog } from './ral-dialog';
import { controlTexts } from './texts';

const SWATCHES: Swatch[] = [...RAL_SWATCHES, ...WOOD_SWATCHES];
const GRAIN_PATH =
  'M0 6C10 3 20 9 36 5M0 13C12 9 20 17 36 12M0 21C8 24 14 16 22 19S30 24 36 20M0 29C12 32 22 25 36 30';

interface SwatchPickerProps {
  label: string;
  value: Coating;
  /** The RAL colours that the series sells without a surcharge. */
  standardColorCodes: string[];
  onChange: (coating: Coating) => void;
}

export function SwatchPicker({ label, value, standardColorCodes, onChange }: SwatchPickerProps): ReactNode {
  const t = useTexts(controlTexts);
  const styles = useStyles();
  const language = useLanguage();
  const [isEnteringRal, setIsEnteringRal] = useState(false);
  const isStandard = value.finish === 'aluminum' && standardColorCodes.includes(value.colorCode);
  const name = describeCoating(value, language);
  return (
    <Stack gap="xs">
      <Row>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="label" align="end" grow>
          {isStandard ? name : `${name} · ${t('surcharge')}`}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} gap="none" wrap>
        {SWATCHES.map(({ hex, ...coating }) => {
          const isSelected = coating.finish === value.finish && coating.colorCode === value.colorCode;
          return (
            <Checkable
              key={coating.colorCode}
              role="radio"
              aria-label={describeCoating(coating, language)}
              isChecked={isSelected}
              onPress={() => onChange(coating)}
              style={({ pressed }) => [
                styles.cell,
                styles.target,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: hex }]}>
                {coating.finish === 'woodgrain' && (
                  <Svg aria-hidden width="100%" height="100%" viewBox="0 0 36 36" preserveAspectRatio="none">
                    <Path d={GRAIN_PATH} fill="none" stroke="black" strokeOpacity={0.28} strokeWidth={0.8} />
                  </Svg>
                )}
              </View>
            </Checkable>
          );
        })}
        <View style={styles.cell}>
          <IconButton icon={Plus} label={t('otherRal')} onPress={() => setIsEnteringRal(true)} />
        </View>
      </Row>
      {isEnteringRal && (
        <RalDialog
          onSelect={(colorCode) => onChange({ finish: 'aluminum', colorCode })}
          onClose={() => setIsEnteringRal(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { width: '16.66%' },
  target: {
    height: TOUCH_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  selected: { borderColor: colors.accent },
  pressed: { opacity: PRESSED_OPACITY },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.rule, borderRadius: 3 },
}));
