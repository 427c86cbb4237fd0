import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/hooks/useText';
import { layout, radius, space, tones, type Tone } from '@/styles/tokens';
import { TONE_ICONS } from './Badge';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export type BannerAction = {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
  disabled?: boolean;
};

type BannerProps = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: BannerAction;
  onDismiss?: () => void;
  children?: ReactNode;
};

export function Banner({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
  children,
}: BannerProps) {
  const { common } = useText();
  const { text, fill } = tones[tone];
  return (
    <Column
      role={tone === 'error' || tone === 'late' ? 'alert' : 'status'}
      gap="sm"
      style={[
        styles.banner,
        { backgroundColor: fill, borderColor: `${text}33` },
      ]}
    >
      <Row>
        <Row wrap grow style={styles.content}>
          <Row style={styles.words}>
            <Icon name={icon} color={text} />
            <Column grow style={styles.lines}>
              {title ? (
                <Text variant="strong" color={text}>
                  {title}
                </Text>
              ) : null}
              {message ? (
                <Text variant="small" color={text}>
                  {message}
                </Text>
              ) : null}
            </Column>
          </Row>
          {action && (
            <Button
              variant="secondary"
              {...action}
              style={{ borderColor: `${text}66` }}
            />
          )}
        </Row>
        {onDismiss && (
          <IconButton
            icon="x"
            label={common.dismiss}
            color={text}
            onPress={onDismiss}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: layout.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.block,
    borderWidth: 1,
  },
  content: { justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 10 },
  lines: { gap: 2 },
});
