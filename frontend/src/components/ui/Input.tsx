import { useId, useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useText } from '@/hooks/useText';
import { colors, feedback, fonts, layout, space } from '@/styles/tokens';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  money: { inputMode: 'decimal' },
  number: { inputMode: 'numeric' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  search: { ...verbatim, inputMode: 'search', returnKeyType: 'search' },
} satisfies Record<string, TextInputProps>;

export type InputProps = TextInputProps & {
  label: string;
  /** The label is then only read out. */
  hideLabel?: boolean;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Shows the length against this limit. Typing past it is refused by the parser, never cut. */
  counter?: number;
  /** Shows a button that empties the field. */
  onClear?: () => void;
  ref?: Ref<TextInput>;
};

export function Input({
  label,
  hideLabel,
  kind = 'text',
  icon,
  optional,
  hint,
  error,
  counter,
  onClear,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputProps) {
  const { common } = useText();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const length = [...(rest.value ?? '').trim()].length;

  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      optional={optional}
      hint={hint}
      error={error}
      messageId={messageId}
      aside={
        counter !== undefined && (
          <Text
            variant="label"
            color={length > counter ? colors.error : undefined}
          >
            {length}/{counter}
          </Text>
        )
      }
    >
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          rest.editable === false && feedback.disabled,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.muted} />
          </View>
        )}
        <TextInput
          {...KINDS[kind]}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={rest.editable === false}
          aria-describedby={error || hint ? messageId : undefined}
          placeholderTextColor={colors.muted}
          secureTextEntry={secret && !revealed}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            label={revealed ? common.hidePassword : common.showPassword}
            color={colors.muted}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {onClear && length > 0 && (
          <IconButton
            icon="x"
            label={common.clearSearch}
            color={colors.muted}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touch,
    padding: space.md,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.body,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
