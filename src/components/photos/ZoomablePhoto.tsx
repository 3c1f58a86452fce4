import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from './Photo';

const MAXIMUM_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 70;

interface ZoomablePhotoProps {
  url: string;
  onSwipe: (indexChange: number) => void;
  onDismiss: () => void;
}

/** Pinch or double-tap to zoom. While not zoomed, a drag turns the page or dismisses. */
export function ZoomablePhoto({ url, onSwipe, onDismiss }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  function settleAt(nextScale: number, x: number, y: number): void {
    'worklet';
    const overflow = (nextScale - 1) / 2;
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(clamp(x, -width * overflow, width * overflow)));
    offsetY.set(withTiming(clamp(y, -height * overflow, height * overflow)));
  }

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      hasPinched.set(true);
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAXIMUM_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      settleAt(scale.get(), offsetX.get(), offsetY.get());
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      hasPinched.set(false);
    },
    onUpdate: event => {
      'worklet';
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    },
    onDeactivate: ({ translationX, translationY }) => {
      'worklet';
      settleAt(scale.get(), offsetX.get(), offsetY.get());
      if (scale.get() > 1 || hasPinched.get()) {
        return;
      }
      if (Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY))) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      } else if (Math.abs(translationY) > 2 * SWIPE_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      settleAt(nextScale, (width / 2 - x) * (nextScale - 1), (height / 2 - y) * (nextScale - 1));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.photo, transformStyle]}>
          {/* The small variant is cached, so it shows while the full one loads. */}
          <Photo url={url} resizeMode="contain" />
          <Photo url={url} resizeMode="contain" variant="full" fallback={null} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Keeps a browser from dragging the image out of the page.
  photo: { flex: 1, pointerEvents: 'none' },
});
