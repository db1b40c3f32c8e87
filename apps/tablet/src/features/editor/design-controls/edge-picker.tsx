import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, Row, Tile } from '../../../ui';
import type { EdgeOption } from './edge-options';
import { LinePicture } from './line-picture';

interface EdgePickerProps {
  label: string;
  error?: string;
  options: EdgeOption[];
  selectedIndexes: number[];
  onToggle: (edgeIndex: number) => void;
}

export function EdgePicker({ label, error, options, selectedIndexes, onToggle }: EdgePickerProps): ReactNode {
  if (options.length === 0) return null;
  return (
    <Field label={label} error={error}>
      <Row role="group" aria-label={label} gap="xs" align="stretch" wrap>
        {options.map((option) => (
          <Tile
            key={option.edgeIndex}
            role="checkbox"
            label={option.label}
            picture={<LinePicture {...option.picture} width={40} />}
            isChecked={selectedIndexes.includes(option.edgeIndex)}
            onPress={() => onToggle(option.edgeIndex)}
            style={options.length % 3 === 0 ? styles.threePerRow : styles.fourPerRow}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ threePerRow: { flexBasis: '30%' }, fourPerRow: { flexBasis: '22%' } });
