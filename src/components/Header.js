import { DrawerActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, sizes, spacing } from '../theme';
import { FontScaleLimit, MAX_BAR_FONT_SCALE } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back', size: 28 },
  close: { icon: 'close', label: 'Close' },
  menu: { icon: 'menu', label: 'Open menu' },
};

/** The solid surface under the status bar, for screens that draw their own header content. */
export function HeaderSurface({ isRounded = true, style, children }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View
      style={[
        styles.surface,
        isRounded && styles.rounded,
        { paddingTop },
        style,
      ]}
    >
      <FontScaleLimit value={MAX_BAR_FONT_SCALE}>{children}</FontScaleLimit>
    </View>
  );
}

const LeadingButton = memo(function LeadingButtonView({ leading, onBack }) {
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());
  const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
  return (
    <IconButton
      color="onHeader"
      onPress={leading === 'menu' ? openDrawer : goBack}
      {...LEADING_BUTTONS[leading]}
    />
  );
});

/**
 * @param {object} props
 * @param {string} props.title
 * @param {'back'|'close'|'menu'|'none'} [props.leading]
 * @param {() => void} [props.onBack] replaces `navigation.goBack`
 * @param {{icon: string, label: string, onPress: () => void}} [props.action]
 * @param {import('react').ReactNode} [props.extension] content under the title; rounds the lower corners
 */
export const Header = memo(function HeaderView({
  title,
  leading = 'back',
  onBack,
  action,
  extension,
}) {
  const styles = useStyles();
  return (
    <HeaderSurface isRounded={Boolean(extension)}>
      <View style={styles.bar}>
        <View style={styles.slot}>
          {leading !== 'none' && (
            <LeadingButton leading={leading} onBack={onBack} />
          )}
        </View>
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.slot}>
          {action ? <IconButton color="onHeader" {...action} /> : null}
        </View>
      </View>
      {extension ? <View style={styles.extension}>{extension}</View> : null}
    </HeaderSurface>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  surface: { backgroundColor: colors.header },
  rounded: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  bar: {
    minHeight: sizes.headerBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  slot: { width: sizes.touchTarget },
  title: { flex: 1 },
  extension: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
}));
