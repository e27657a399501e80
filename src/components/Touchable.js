import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role that dims while pressed. */
export function Touchable({ isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
