import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getInitials } from '../domain/format';
import { useColors } from '../theme';
import { Circle } from './Circle';
import { Text } from './Text';

/**
 * A person's initials, or a business's logo or monogram. Decorative.
 * @param {{name: string, source?: import('react-native').ImageSourcePropType, size?: number, isBusiness?: boolean}} props
 */
export const Avatar = memo(function AvatarView({
  name,
  source,
  size = 40,
  isBusiness = false,
  style,
}) {
  const colors = useColors();
  const businessFill = source ? colors.logoBackground : colors.monogram;
  return (
    <Circle
      aria-hidden
      size={size}
      style={[isBusiness && { backgroundColor: businessFill }, style]}
    >
      {source ? (
        <Image source={source} resizeMode="contain" style={styles.image} />
      ) : (
        <Text
          variant="button"
          color={isBusiness ? 'onHeader' : 'primary'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </Circle>
  );
});

const styles = StyleSheet.create({ image: { width: '78%', height: '78%' } });
