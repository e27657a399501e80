import { useEffect, useReducer, useRef, useState } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import ActionSheet, { useScrollHandlers } from 'react-native-actions-sheet';
import {
  GestureHandlerRootView,
  LegacyScrollView,
} from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing, useColors } from '../theme';
import {
  FontScaleLimit,
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
} from './FontScaleLimit';
import {
  CLOSE_ANIMATION_MS,
  markSheetClosing,
  runAfterSheetCloses,
} from './sheetTransition';
import { Column } from './Stack';
import { Text } from './Text';

const CLOSE_ANIMATION = { duration: CLOSE_ANIMATION_MS };
const BACKDROP_PROPS = { role: 'button', 'aria-label': 'Dismiss' };

/**
 * A bottom sheet with a scrolling body. To replace one sheet with another, hide the first and
 * show the second in the same handler. To stack them, render the second among the first's children.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose called on Back, a swipe or a backdrop press; must clear `isVisible`
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('react').ReactNode} [props.footer] pinned under the body
 */
export function Sheet({ isVisible, onClose, ...contentProps }) {
  const [isPresented, setIsPresented] = useState(false);
  // Callers clear their data on close; the last content stays on screen while the sheet slides out.
  const lastContentProps = useRef(contentProps);
  if (isVisible) {
    lastContentProps.current = contentProps;
  }

  useEffect(() => {
    if (!isVisible) {
      const timer = setTimeout(() => setIsPresented(false), CLOSE_ANIMATION_MS);
      return () => clearTimeout(timer);
    }
    Keyboard.dismiss();
    const cancelPresentation = runAfterSheetCloses(() => setIsPresented(true));
    return () => {
      cancelPresentation();
      markSheetClosing();
    };
  }, [isVisible]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={lastContentProps.current.title}
      onRequestClose={onClose}
    >
      <FontScaleLimit value={MAX_FONT_SCALE}>
        <SheetPanel
          isOpen={isVisible}
          onDismiss={onClose}
          {...lastContentProps.current}
        />
      </FontScaleLimit>
    </Modal>
  );
}

// ActionSheet drags with a version 2 gesture, which it links to the scroll view through
// `simultaneousHandlers`. Version 3's ScrollView ignores that prop, so the drag would cancel scrolling.
function SheetScrollView(props) {
  return (
    <LegacyScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      {...useScrollHandlers()}
      {...props}
    />
  );
}

function SheetPanel({ isOpen, onDismiss, title, message, footer, children }) {
  const styles = useStyles();
  const colors = useColors();
  const sheetRef = useRef(null);
  // Unlike React Native's keyboard events, the controller's also cover a Modal on Android.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  const bottomInset = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  // ActionSheet repositions itself only when its own height changes, so a resized window
  // (split screen, a foldable) changes that height by one point.
  const [extraHeight, toggleExtraHeight] = useReducer(height => 1 - height, 0);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // Returning false leaves the decision to the caller's `isVisible`. ActionSheet's Back
  // listener can outlive it, so a request after unmounting is ignored.
  function requestClose() {
    if (sheetRef.current) {
      onDismiss();
    }
    return false;
  }

  return (
    <GestureHandlerRootView
      onLayout={() => toggleExtraHeight()}
      style={[styles.root, !isOpen && styles.closing]}
    >
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        gestureEnabled
        disableElevation
        keyboardHandlerEnabled={false}
        useBottomSafeAreaPadding={false}
        closeAnimationConfig={CLOSE_ANIMATION}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={0.55}
        backdropProps={BACKDROP_PROPS}
        containerStyle={styles.panel}
        indicatorStyle={styles.handle}
        onRequestClose={requestClose}
      >
        <SheetScrollView style={styles.scroll}>
          <View onAccessibilityEscape={onDismiss} style={styles.body}>
            <Column gap={spacing.xs}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              {message ? <Text color="textMuted">{message}</Text> : null}
            </Column>
            {children}
          </View>
        </SheetScrollView>
        {footer ? (
          <View style={styles.footer}>
            <FontScaleLimit value={MAX_BAR_FONT_SCALE}>{footer}</FontScaleLimit>
          </View>
        ) : null}
        <View style={{ height: bottomInset + extraHeight }} />
      </ActionSheet>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    backgroundColor: colors.fieldBorder,
  },
  scroll: { flexShrink: 1 },
  body: {
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingTop: spacing.gap,
  },
  title: { fontSize: 20, lineHeight: 26 },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
}));
