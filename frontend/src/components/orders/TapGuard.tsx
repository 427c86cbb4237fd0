import { StyleSheet, View, type ViewProps } from 'react-native';

type TapGuardProps = ViewProps & { on: boolean };

/** While on, what it holds looks the same but takes no taps. */
export function TapGuard({ on, children, ...rest }: TapGuardProps) {
  return (
    <View {...rest}>
      {children}
      {on && (
        <View
          testID="tap-guard"
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
