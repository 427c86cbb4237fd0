import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { colors, layout, radius } from '@/styles/tokens';
import { Column, Row } from './Stack';
import { Text } from './Text';

type FieldFrameProps = {
  label?: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** For the control's `aria-describedby`. */
  messageId?: string;
  aside?: ReactNode;
  children: ReactNode;
};

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  optional,
  hint,
  error,
  messageId,
  aside,
  children,
}: FieldFrameProps) {
  const { common } = useText();
  return (
    <Column style={styles.frame}>
      {label !== undefined && (
        <Row spread>
          <Text variant="label">
            {optional ? `${label} (${common.optional})` : label}
          </Text>
          {aside}
        </Row>
      )}
      {children}
      {error ? (
        <Text id={messageId} role="alert" variant="small" color={colors.error}>
          {error}
        </Text>
      ) : hint ? (
        <Text id={messageId} variant="small">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: layout.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: { borderColor: colors.error },
});
