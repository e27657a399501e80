import { StyleSheet, View } from 'react-native';
import { getTintToken, radii, useColors } from '../theme';

/**
 * Centers its children on a tinted disc.
 * @param {{size: number, tone?: import('../theme/colors').Tone}} props
 */
export function Circle({ size, tone = 'primary', style, ...viewProps }) {
  const backgroundColor = useColors()[getTintToken(tone)];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
