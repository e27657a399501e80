import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { selectBusiness } from '../../store/business';
import { useLogoUri } from '../../store/media';
import { makeStyles } from '../../theme';

/** The business's logo, or its monogram without one. `hasRing` sets it off from the header. */
export function BusinessAvatar({ size, hasRing = false }) {
  const styles = useStyles();
  const { name } = useSelector(selectBusiness);
  const { uri } = useLogoUri();
  return (
    <Avatar
      name={name}
      source={uri ? { uri } : undefined}
      size={size}
      isBusiness
      style={hasRing && styles.ring}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: { borderWidth: 2, borderColor: colors.onHeader },
}));
