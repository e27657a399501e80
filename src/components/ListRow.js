import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.titleColor] color token
 * @param {string} [props.subtitle]
 * @param {number} [props.numberOfLines] truncates the title and the subtitle
 * @param {string} [props.icon] drawn on a disc in `tone`; or pass `leading`
 * @param {import('react').ReactNode} [props.leading] gives way to `actions` at large font scales
 * @param {import('react').ReactNode} [props.trailing] non-interactive content, such as an amount
 * @param {import('react').ReactNode} [props.accessory] an icon that stays at the end at large font scales
 * @param {import('react').ReactNode} [props.actions] buttons, outside the row's own press area
 * @param {boolean} [props.hasChevron] defaults to true for a button with nothing else at its end
 * @param {import('react').ReactNode} [props.children] extra lines under the subtitle
 */
export function ListRow({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  icon,
  tone,
  leading = icon && <IconCircle icon={icon} tone={tone} />,
  trailing,
  actions,
  onPress,
  accessory,
  hasChevron = Boolean(onPress) && !trailing && !actions && !accessory,
  children,
  style,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const lineLimit = isLargeText ? undefined : numberOfLines;
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.row, style]}>
      <Container
        onPress={onPress}
        style={[styles.content, actions && styles.contentBeforeActions]}
        {...containerProps}
      >
        {isLargeText && actions ? null : leading}
        <View style={styles.text}>
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={lineLimit}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          ) : null}
          {children}
          {isLargeText && trailing ? (
            <View style={styles.stackedTrailing}>{trailing}</View>
          ) : null}
        </View>
        {!isLargeText && trailing ? (
          <View style={styles.trailing}>{trailing}</View>
        ) : null}
        {accessory}
        {hasChevron && <Icon name="chevron-right" color="textMuted" />}
      </Container>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  contentBeforeActions: { paddingRight: spacing.xs },
  text: { flex: 1 },
  trailing: { alignItems: 'flex-end', gap: 2 },
  stackedTrailing: { alignItems: 'flex-start', gap: 2, marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.gap,
  },
});
