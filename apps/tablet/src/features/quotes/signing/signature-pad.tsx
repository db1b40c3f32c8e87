import {
  countSignaturePoints,
  SIGNATURE_BOX,
  SIGNATURE_LIMITS,
  toSignaturePoint,
  type Signature,
  type SignaturePoint,
} from '@pergola/domain/quotes';
import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useServices } from '../../../services';
import { createStyles, RADIUS } from '../../../ui';
import { SignatureDrawing } from './signature-drawing';

interface SignaturePadProps {
  value: Signature;
  onChange: (signature: Signature) => void;
  /** A surrounding scroll view must stop scrolling while this is true. */
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignaturePad({ value, onChange, onDrawingChange }: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const { preventFling } = useServices();
  const [padSize, setPadSize] = useState(SIGNATURE_BOX);
  const [stroke, setStroke] = useState<SignaturePoint[]>([]);
  const remainingPointCount =
    value.length < SIGNATURE_LIMITS.maxStrokeCount
      ? SIGNATURE_LIMITS.maxPointCount - countSignaturePoints(value)
      : 0;

  function addPoint({ nativeEvent }: GestureResponderEvent): void {
    const point = toSignaturePoint({ x: nativeEvent.locationX, y: nativeEvent.locationY }, padSize);
    setStroke((points) => (points.length < remainingPointCount ? [...points, point] : points));
  }

  function startStroke(event: GestureResponderEvent): void {
    onDrawingChange(true);
    addPoint(event);
  }

  function endStroke(): void {
    if (stroke.length > 0) onChange([...value, stroke]);
    setStroke([]);
    onDrawingChange(false);
  }

  return (
    <View
      ref={preventFling}
      testID="signature-pad"
      style={styles.pad}
      onLayout={(event) => setPadSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={addPoint}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <SignatureDrawing signature={[...value, stroke]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pad: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    // Stop a browser from scrolling or selecting text under the finger.
    touchAction: 'none',
    userSelect: 'none',
  },
}));
