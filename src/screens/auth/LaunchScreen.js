import { View } from 'react-native';
import { Mark } from '../../components/Mark';
import { makeStyles } from '../../theme';

/** Continues the native launch screen while the session is restored. */
export function LaunchScreen() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Chalkline"
      style={useStyles().screen}
    >
      <Mark size={96} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
