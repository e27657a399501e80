// The sortable list is not virtualized, and every mounted row adds to the cost of a keystroke
// and to memory. So a row that is far from the viewport keeps only its height.
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { useCommonValuesContext, useItemContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles } from '../../theme';

/** Rows are mounted up to this many window heights from the middle of the viewport. */
const MOUNT_DISTANCE = 2;
/** Rows are checked again after this many points of scrolling, not on each frame. */
const SCROLL_STEP = 300;

/**
 * @param {import('react-native-reanimated').AnimatedRef} scrollRef The scroll view around the list.
 * @returns {{viewportY: import('react-native-reanimated').DerivedValue<number>, onListLayout: Function}}
 *   The top of the viewport, measured from the top of the view that takes `onListLayout`.
 */
export function useViewportY(scrollRef) {
  const scrollOffset = useScrollOffset(scrollRef);
  const listY = useSharedValue(0);
  const viewportY = useDerivedValue(
    () =>
      Math.round((scrollOffset.get() - listY.get()) / SCROLL_STEP) *
      SCROLL_STEP,
  );
  const onListLayout = event => listY.set(event.nativeEvent.layout.y);
  return { viewportY, onListLayout };
}

/**
 * An item of a Sortable.Grid. It mounts `children` until they are measured, so that scrolling
 * never changes a position, and afterwards only near the viewport.
 *
 * @param {{viewportY: import('react-native-reanimated').DerivedValue<number>, children: import('react').ReactNode}} props
 */
export function WindowedRow({ viewportY, children }) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const { itemHeights, itemLayoutPositions } = useCommonValuesContext();
  const { itemKey, isActive } = useItemContext();
  const [emptyHeight, setEmptyHeight] = useState(null);

  useAnimatedReaction(
    () => {
      const position = itemLayoutPositions.get()[itemKey];
      const middleY = viewportY.get() + windowHeight / 2;
      const isDistant =
        position &&
        !isActive.get() &&
        Math.abs(position.y - middleY) > MOUNT_DISTANCE * windowHeight;
      return (isDistant && itemHeights.get()[itemKey]) || null;
    },
    (height, previousHeight) => {
      if (height !== previousHeight) {
        scheduleOnRN(setEmptyHeight, height);
      }
    },
  );

  return emptyHeight ? (
    <View style={[styles.empty, { height: emptyHeight }]} />
  ) : (
    children
  );
}

const useStyles = makeStyles(({ colors }) => ({
  empty: { borderBottomWidth: 1, borderBottomColor: colors.border },
}));
