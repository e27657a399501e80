import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing } from '../theme';
import { FontScaleLimit, MAX_BAR_FONT_SCALE } from './FontScaleLimit';
import { Header } from './Header';

// Space under the caret for the rest of the focused field and its error.
const DEFAULT_CARET_CLEARANCE = 56;

/**
 * A header, a body, and a footer that stays above the keyboard.
 * Other props go to the Header.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] replaces the standard Header
 * @param {import('react').ReactNode} [props.footer]
 * @param {boolean} [props.isScrollable] false gives an unpadded body, for a list or a web view
 * @param {import('react').Ref} [props.scrollRef]
 * @param {number} [props.caretClearance] points kept visible under the caret
 * @param {object} [props.contentStyle]
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  caretClearance = DEFAULT_CARET_CLEARANCE,
  scrollRef,
  contentStyle,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = footer
    ? Math.max(footerHeight - bottomInset, 0)
    : 0;
  const paddingBottom = spacing.gutter + (footer ? 0 : bottomInset);

  return (
    <View style={styles.screen}>
      {header === undefined ? <Header {...headerProps} /> : header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // On iOS a drag pauses the recorder's progress timer, which reads as an interruption.
          alwaysBounceVertical={false}
          bottomOffset={heightAboveKeyboard + caretClearance}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.content, { paddingBottom }, contentStyle]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingBottom: bottomInset + spacing.gap },
            ]}
          >
            <FontScaleLimit value={MAX_BAR_FONT_SCALE}>{footer}</FontScaleLimit>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.gutter },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
