import { useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const PAN_ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 40;
/** Points per second; a flick counts even if it is short. */
const MIN_FLICK_VELOCITY = 500;
const DRAG_RESISTANCE = 0.35;
const PREVIOUS_TAP_ZONE_FRACTION = 1 / 3;

interface SlideGesturesProps {
  width: number;
  onMove: (slideCount: number) => void;
  children: ReactNode;
}

/** Swipe left or tap to go forward; swipe right or tap the left third to go back. */
export function SlideGestures({ width, onMove, children }: SlideGesturesProps) {
  const [translateX] = useState(() => new Animated.Value(0));

  const swipe = usePanGesture({
    testID: 'slide-swipe',
    activeOffsetX: [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => translateX.setValue(translationX * DRAG_RESISTANCE),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      translateX.setValue(0);
      const isSwipe =
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE || Math.abs(velocityX) >= MIN_FLICK_VELOCITY;
      if (isSwipe && !canceled) {
        onMove(translationX < 0 ? 1 : -1);
      }
    },
  });
  const tap = useTapGesture({
    testID: 'slide-tap',
    maxDistance: PAN_ACTIVATION_DISTANCE,
    onActivate: ({ x }) => onMove(x < width * PREVIOUS_TAP_ZONE_FRACTION ? -1 : 1),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(swipe, tap)}>
      <Animated.View collapsable={false} style={{ transform: [{ translateX }] }}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
