import type { KeyboardEvent } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { feedback } from '@/styles/tokens';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A button unless given another role, which shows that it is pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...rest
}: TouchableProps) {
  // react-native-web takes Space for buttons only, but switches, radios and tabs expect it too.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || role === 'link' || disabled)
      return;
    event.preventDefault();
    rest.onPress?.();
  };

  return (
    <Pressable
      {...rest}
      {...{ onKeyDown }}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        disabled && feedback.disabled,
        style,
        pressed && feedback.pressed,
      ]}
    />
  );
}
