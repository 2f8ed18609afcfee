import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label and shows the pressed state. */
export function Touchable({label, style, ...pressableProps}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        pressableProps.disabled &&
          !pressableProps['aria-busy'] &&
          styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.8},
  scaled: {transform: [{scale: 0.96}]},
  disabled: {opacity: 0.5},
});
