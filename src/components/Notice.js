import { StyleSheet, View } from 'react-native';
import { getTintToken, radii, sizes, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  assistant: 'creation',
};

/**
 * A tinted message; `onPress` makes all of it a button, `action` adds a link under it.
 * @param {object} props
 * @param {import('../theme/colors').Tone} [props.tone] `danger` is announced as an alert
 * @param {string} [props.icon]
 * @param {string} [props.title] bold lead-in on the message's first line
 * @param {string} [props.message]
 * @param {{label: string, onPress: () => void}} [props.action]
 * @param {() => void} [props.onPress]
 */
export function Notice({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onPress,
  style,
}) {
  const backgroundColor = useColors()[getTintToken(tone)];
  const isAlert = tone === 'danger';
  const Container = onPress ? Touchable : View;
  useAnnouncement(isAlert && (title ?? message));
  return (
    <Container
      onPress={onPress}
      style={[styles.notice, { backgroundColor }, style]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.content}>
        <Text
          role={isAlert && !onPress ? 'alert' : undefined}
          variant="caption"
          color={tone}
        >
          {title ? (
            <Text variant="captionStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          {title && message ? ' ' : null}
          {message}
        </Text>
        {action ? (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
      {onPress ? <Icon name="chevron-right" size={20} color={tone} /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.gap,
    borderRadius: radii.button,
  },
  content: { flex: 1, paddingTop: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.gap,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
