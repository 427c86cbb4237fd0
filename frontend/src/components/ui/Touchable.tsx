import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { feedback } from '@/styles/tokens';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A button unless given another role, which shows that it is pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      style={({ pressed }) => [
        disabled && feedback.disabled,
        style,
        pressed && feedback.pressed,
      ]}
    />
  );
}
