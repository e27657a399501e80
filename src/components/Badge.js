import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintToken, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {{label: string, tone?: import('../theme/colors').Tone, icon?: string}} props */
export const Badge = memo(function BadgeView({
  label,
  tone = 'neutral',
  icon,
  style,
}) {
  const backgroundColor = useColors()[getTintToken(tone)];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon ? <Icon name={icon} size={14} color={tone} /> : null}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
