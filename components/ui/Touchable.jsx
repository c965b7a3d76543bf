import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it sets the role, label, disabled state and press feedback once. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
