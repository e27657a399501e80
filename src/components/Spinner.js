import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme';

/** @param {{label?: string, color?: string, size?: 'small'|'large'}} props `color` is a token */
export function Spinner({
  label = 'Loading',
  color = 'primary',
  ...indicatorProps
}) {
  return (
    <ActivityIndicator
      aria-label={label}
      color={useColors()[color]}
      {...indicatorProps}
    />
  );
}
