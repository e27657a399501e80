import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../theme';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

/**
 * A bordered surface whose children are 12 points apart; a button when given `onPress`.
 * @param {{isPadded?: boolean, onPress?: () => void}} props
 */
export function Card({ isPadded = true, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isPadded && styles.padded, style]}
      {...containerProps}
    />
  );
}

/** An unpadded card with a divider between its children, usually ListRows. */
export function RowsCard({ children, ...cardProps }) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.gutter, gap: spacing.gap },
}));
