import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, radii, spacing } from '../../../theme';

const RECORD_BUTTON_SIZE = 88;
const LOCK_DISTANCE = 72;
// A shorter press is a tap, which records hands-free instead of saving an empty note.
const MIN_HOLD_MS = 400;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * Records while it is held. Sliding up, tapping, or activating it with a screen reader locks it.
 *
 * @param {{isHeld: boolean, onHold: () => void, onLock: () => void, onRelease: () => void}} props
 */
export function RecordButton({ isHeld, onHold, onLock, onRelease }) {
  const styles = useStyles();
  const slideDistance = useSharedValue(0);
  // When the press began; null once it has been locked or released.
  const pressTime = useRef(null);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -slideDistance.value }],
  }));

  function endPress(callback) {
    pressTime.current = null;
    slideDistance.value = 0;
    callback();
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: () => {
      pressTime.current = Date.now();
      onHold();
    },
    onUpdate: ({ translationY }) => {
      if (pressTime.current === null) {
        return;
      }
      slideDistance.value = Math.max(0, -translationY);
      if (-translationY >= LOCK_DISTANCE) {
        endPress(onLock);
      }
    },
    onFinalize: () => {
      if (pressTime.current !== null) {
        endPress(
          Date.now() - pressTime.current < MIN_HOLD_MS ? onLock : onRelease,
        );
      }
    },
  });

  return (
    <View style={styles.container}>
      <View style={[styles.track, isHeld && styles.heldTrack]}>
        <Icon name="lock-outline" color={isHeld ? 'danger' : 'textMuted'} />
        <Icon name="chevron-up" color={isHeld ? 'danger' : 'textMuted'} />
      </View>
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="button"
          aria-label="Hold to record"
          accessibilityHint="Starts recording hands-free"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onLock}
          style={[styles.button, isHeld && styles.heldButton, slideStyle]}
        >
          <Icon name="microphone" size={40} color="onPrimary" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

/** Takes the position of a locked RecordButton. @param {{isSaving: boolean, onPress: () => void}} props */
export function StopButton({ isSaving, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.track, styles.heldTrack]}>
        <Icon name="lock" color="danger" />
      </View>
      <Touchable
        aria-label="Stop and save"
        aria-busy={isSaving}
        isDisabled={isSaving}
        style={[styles.button, styles.heldButton]}
        onPress={onPress}
      >
        {isSaving ? (
          <Spinner aria-hidden color="onPrimary" />
        ) : (
          <Icon name="stop" size={40} color="onPrimary" />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { alignItems: 'center', paddingTop: LOCK_DISTANCE },
  track: {
    position: 'absolute',
    top: 0,
    bottom: spacing.lg,
    width: 48,
    alignItems: 'center',
    paddingTop: 14,
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
  heldTrack: { backgroundColor: colors.dangerTint },
  button: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  heldButton: { backgroundColor: colors.danger },
}));
