import { makeStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One choice of a `role="radiogroup"` container; `children` go under the title.
 * @param {{title: string, isSelected: boolean, isDisabled?: boolean, isCompact?: boolean, onPress: () => void}} props
 */
export function RadioCard({
  title,
  isSelected,
  isCompact = false,
  children,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const unselectedIcon = touchableProps.isDisabled
    ? 'lock-outline'
    : 'circle-outline';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.card,
        isCompact && styles.compact,
        isSelected && styles.selected,
        style,
      ]}
      {...touchableProps}
    >
      <Row gap={spacing.xs}>
        <Text
          variant={isCompact ? 'bodyStrong' : 'button'}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon
          name={isSelected ? 'check-circle' : unselectedIcon}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  compact: { gap: 0, padding: spacing.gap },
  // The inset shadow thickens the border without moving the content.
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  title: { flex: 1 },
}));
