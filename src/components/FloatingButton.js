import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.control + 2 * spacing.gutter;

/**
 * Render it as the last child of a Screen with `isScrollable={false}`.
 * @param {{title: string, icon?: string, onPress: () => void}} props
 */
export const FloatingButton = memo(function FloatingButtonView({
  title,
  icon = 'plus',
  onPress,
}) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + spacing.gutter;
  return (
    <Touchable
      aria-label={title}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Icon name={icon} color="onPrimary" />
      <Text variant="button" color="onPrimary" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 18,
    paddingRight: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.header}59`,
  },
}));
