import type { Point2 } from '@pergola/engine';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { CameraMove } from './camera';
import { GESTURE_STYLE } from './gesture-style';

const WHEEL_PIXELS_PER_DOUBLING = 250;

/** The middle of the first two touches on the page, and the distance between them. */
interface Pinch {
  centre: Point2;
  spread: number;
  touchCount: number;
}

function readPinch({ nativeEvent }: GestureResponderEvent): Pinch {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    centre: { x: (first.pageX + second.pageX) / 2, y: (first.pageY + second.pageY) / 2 },
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    touchCount: nativeEvent.touches.length,
  };
}

interface ZoomSurfaceProps {
  label: string;
  onMove: (move: CameraMove) => void;
  children: ReactNode;
}

/** Covers its parent, and reports drags, pinches and wheel turns as camera moves. */
export function ZoomSurface({ label, onMove, children }: ZoomSurfaceProps): ReactNode {
  const viewRef = useRef<View>(null);
  const lastPinchRef = useRef<Pinch | null>(null);

  function reportMove(factor: number, fromOnPage: Point2, toOnPage: Point2): void {
    viewRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
      const toOffset = ({ x, y }: Point2): Point2 => ({
        x: x - pageX - width / 2,
        y: y - pageY - height / 2,
      });
      onMove({ factor, from: toOffset(fromOnPage), to: toOffset(toOnPage) });
    });
  }

  function startGesture(event: GestureResponderEvent): void {
    lastPinchRef.current = readPinch(event);
  }

  function continueGesture(event: GestureResponderEvent): void {
    const lastPinch = lastPinchRef.current;
    const pinch = readPinch(event);
    lastPinchRef.current = pinch;
    if (lastPinch?.touchCount !== pinch.touchCount) return;
    reportMove(lastPinch.spread > 0 ? pinch.spread / lastPinch.spread : 1, lastPinch.centre, pinch.centre);
  }

  // Only react-native-web knows this event, so React Native's types lack it.
  const wheelProps = {
    onWheel({ deltaY, pageX, pageY }: { deltaY: number; pageX: number; pageY: number }): void {
      const point = { x: pageX, y: pageY };
      reportMove(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), point, point);
    },
  };

  return (
    <View
      ref={viewRef}
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, GESTURE_STYLE]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startGesture}
      onResponderMove={continueGesture}
      {...wheelProps}
    >
      {children}
    </View>
  );
}
