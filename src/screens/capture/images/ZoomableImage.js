import { StyleSheet, View } from 'react-native';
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

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Keeps an image of `size` points, enlarged by `scale`, covering its frame along one axis. */
function clampOffset(offset, size, scale) {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/**
 * Zooms on a pinch or a double tap. Dragging pans a zoomed image, and otherwise swipes.
 *
 * @param {{uri: string, label: string, onSwipe: (step: 1 | -1) => void}} props
 */
export function ZoomableImage({ uri, label, onSwipe }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveTo(x, y) {
    'worklet';
    offsetX.value = clampOffset(x, frame.value.width, scale.value);
    offsetY.value = clampOffset(y, frame.value.height, scale.value);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      moveTo(offsetX.value * scaleChange, offsetY.value * scaleChange);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveTo(offsetX.value + changeX, offsetY.value + changeY);
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (scale.value === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.value = withTiming(nextScale);
      offsetX.value = withTiming((frame.value.width / 2 - x) * (nextScale - 1));
      offsetY.value = withTiming(
        (frame.value.height / 2 - y) * (nextScale - 1),
      );
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  function handleLayout({ nativeEvent: { layout } }) {
    frame.value = { width: layout.width, height: layout.height };
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.frame}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
