import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/**
 * A labelled icon button that takes an equal share of its Row.
 * @param {{icon: string, label: string, tone?: import('../theme/colors').Tone, isDisabled?: boolean, onPress: () => void}} props
 */
export function Tile({ icon, label, tone, style, ...cardProps }) {
  const { isDisabled } = cardProps;
  return (
    <Card
      isPadded={false}
      aria-label={label}
      style={[styles.tile, style]}
      {...cardProps}
    >
      <IconCircle icon={icon} tone={isDisabled ? 'neutral' : tone} />
      <Text
        variant="captionStrong"
        color={isDisabled ? 'textMuted' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
    borderRadius: radii.tile,
  },
});
