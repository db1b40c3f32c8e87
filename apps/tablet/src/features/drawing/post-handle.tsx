import { interpolatePoint } from '@pergola/documents/drawing';
import { snapPostPosition, type Assembly, type Point2, type Post, type PostPosition } from '@pergola/engine';
import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { createStyles, RADIUS, SPACING, Text, TOUCH_TARGET } from '../../ui';
import { GESTURE_STYLE } from './gesture-style';

const DRAG_THRESHOLD = 6;
const RING_SIZE = 26;

export type BeamPosition = Pick<PostPosition, 'beamIndex' | 'offsetMm'>;

interface PostHandleProps {
  assembly: Assembly;
  post: Post;
  label: string;
  pointsPerMm: number;
  toViewOffset: (pointMm: Point2) => Point2;
  onMove: (position: BeamPosition) => void;
  onPress: () => void;
}

/** A ring around a post. It slides along the beams while dragged, and reports its position on release. */
export function PostHandle(props: PostHandleProps): ReactNode {
  const { assembly, post, label, pointsPerMm, toViewOffset, onMove, onPress } = props;
  const styles = useStyles();
  const grabPointRef = useRef({ x: 0, y: 0 });
  const [dragPosition, setDragPosition] = useState<BeamPosition | null>(null);

  /** Null until the touch has moved far enough to be a drag. */
  function readDragPosition({ nativeEvent }: GestureResponderEvent): BeamPosition | null {
    const deltaX = nativeEvent.pageX - grabPointRef.current.x;
    const deltaY = nativeEvent.pageY - grabPointRef.current.y;
    if (dragPosition === null && Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD) return null;
    return snapPostPosition(assembly, {
      x: post.centre.x + deltaX / pointsPerMm,
      y: post.centre.y + deltaY / pointsPerMm,
    });
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): boolean {
    grabPointRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    // True keeps a native scroll view from taking over the gesture.
    return true;
  }

  function finishDrag(event: GestureResponderEvent): void {
    const position = readDragPosition(event);
    setDragPosition(null);
    if (position === null) onPress();
    else onMove(position);
  }

  const beamLine = dragPosition && assembly.beamLines[dragPosition.beamIndex];
  const { x, y } = toViewOffset(
    beamLine
      ? interpolatePoint(beamLine.start, beamLine.end, dragPosition.offsetMm / beamLine.lengthMm)
      : post.centre,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.handle, GESTURE_STYLE, { transform: [{ translateX: x }, { translateY: y }] }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => setDragPosition(readDragPosition(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDragPosition(null)}
    >
      <View style={[styles.ring, dragPosition && styles.draggedRing]} />
      {dragPosition && (
        <View style={styles.readout}>
          <Text variant="label" color="onAccent" align="center">
            {dragPosition.offsetMm}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  draggedRing: { backgroundColor: colors.accent },
  readout: {
    position: 'absolute',
    bottom: TOUCH_TARGET + SPACING.sm,
    width: 64,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent,
  },
}));
