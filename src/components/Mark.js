import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../theme';

/** The Chalkline mark: a chalk reel and its line. */
export function Mark({ size = 64 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={14} fill={colors.logoBackground} />
        <Path d="M26 23h15v15a15 15 0 1 1-15-15z" fill={colors.brand} />
        <Circle cx={26} cy={38} r={5.5} fill={colors.logoBackground} />
        <Path
          d="M41 23l12-12"
          stroke={colors.chalk}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
