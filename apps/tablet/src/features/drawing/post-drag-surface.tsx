import { getDistance, interpolatePoint, type Size } from '@pergola/documents/drawing';
import { snapPostPosition, type Assembly, type Point2, type PostPosition } from '@pergola/engine';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { createStyles, RADIUS, SPACING, Text, TOUCH_TARGET } from '../../ui';
import { GESTURE_STYLE } from './gesture-style';
import { RING_RADIUS } from './post-rings';

const DRAG_THRESHOLD = 6;
const GRAB_RADIUS = TOUCH_TARGET * 0.7;

export type BeamPosition = Pick<PostPosition, 'beamIndex' | 'offsetMm'>;

interface GrabbedPost {
  index: number;
  centreMm: Point2;
  /** Where the touch began. */
  pagePoint: Point2;
}

interface PostDragSurfaceProps {
  assembly: Assembly;
  size: Size;
  pointsPerMm: number;
  toViewOffset: (pointMm: Point2) => Point2;
  onMove: (postIndex: number, position: BeamPosition) => void;
}

/** Covers the plan. The post nearest to a touch slides along the beams, and its position is reported on release. */
export function PostDragSurface(props: PostDragSurfaceProps): ReactNode {
  const { assembly, size, pointsPerMm, toViewOffset, onMove } = props;
  const styles = useStyles();
  const grabbedPostRef = useRef<GrabbedPost | null>(null);
  const [dragPosition, setDragPosition] = useState<BeamPosition | null>(null);

  function findTouchedPost({ nativeEvent }: GestureResponderEvent): GrabbedPost | null {
    const { locationX, locationY, pageX, pageY } = nativeEvent;
    const touchOffset = { x: locationX - size.width / 2, y: locationY - size.height / 2 };
    const distances = assembly.posts.map(({ centre }) => getDistance(touchOffset, toViewOffset(centre)));
    const index = distances.indexOf(Math.min(GRAB_RADIUS, ...distances));
    const post = assembly.posts[index];
    return post === undefined ? null : { index, centreMm: post.centre, pagePoint: { x: pageX, y: pageY } };
  }

  /** Null until the touch has moved far enough to be a drag. */
  function readDragPosition({ nativeEvent }: GestureResponderEvent): BeamPosition | null {
    if (grabbedPostRef.current === null) return null;
    const { centreMm, pagePoint } = grabbedPostRef.current;
    const deltaX = nativeEvent.pageX - pagePoint.x;
    const deltaY = nativeEvent.pageY - pagePoint.y;
    if (dragPosition === null && Math.hypot(deltaX, deltaY) < DRAG_THRESHOLD) return null;
    return snapPostPosition(assembly, {
      x: centreMm.x + deltaX / pointsPerMm,
      y: centreMm.y + deltaY / pointsPerMm,
    });
  }

  function startDrag(event: GestureResponderEvent): boolean {
    grabbedPostRef.current = findTouchedPost(event);
    // True keeps a native scroll view from taking over the gesture.
    return true;
  }

  function finishDrag(event: GestureResponderEvent): void {
    const position = readDragPosition(event);
    setDragPosition(null);
    if (position !== null && grabbedPostRef.current !== null) onMove(grabbedPostRef.current.index, position);
  }

  function renderDraggedPost({ beamIndex, offsetMm }: BeamPosition): ReactNode {
    const beamLine = assembly.beamLines[beamIndex];
    if (beamLine === undefined) return null;
    const { x, y } = toViewOffset(
      interpolatePoint(beamLine.start, beamLine.end, offsetMm / beamLine.lengthMm),
    );
    return (
      <View style={[styles.draggedPost, { transform: [{ translateX: x }, { translateY: y }] }]}>
        <View style={styles.readout}>
          <Text variant="label" color="onAccent" align="center">
            {offsetMm}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.surface]}
      onStartShouldSetResponder={(event) => findTouchedPost(event) !== null}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={(event) => setDragPosition(readDragPosition(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDragPosition(null)}
    >
      {dragPosition && renderDraggedPost(dragPosition)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: { ...GESTURE_STYLE, alignItems: 'center', justifyContent: 'center' },
  draggedPost: {
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    alignItems: 'center',
    borderRadius: RING_RADIUS,
    backgroundColor: colors.accent,
  },
  readout: {
    position: 'absolute',
    bottom: TOUCH_TARGET,
    width: 64,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accent,
  },
}));
