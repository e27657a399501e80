import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useColors } from '../theme';

/**
 * A decorative Material Design icon, hidden from screen readers.
 * @param {{name: string, size?: number, color?: string, style?: object}} props `color` is a token
 */
export const Icon = memo(function IconView({
  name,
  size = 22,
  color = 'text',
  style,
}) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
});
