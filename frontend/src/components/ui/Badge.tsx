import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/styles/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'circle-check',
  waiting: 'hourglass',
  progress: 'clock',
  late: 'triangle-alert',
  error: 'circle-alert',
  neutral: 'info',
};

type BadgeProps = { tone: Tone; label: string; icon?: IconName };

/** A status: always an icon and a word, never colour alone. */
export function Badge({ tone, label, icon = TONE_ICONS[tone] }: BadgeProps) {
  const { text, fill } = tones[tone];
  return (
    <Row style={styles.holder}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
        <Icon name={icon} size={15} color={text} />
        <Text variant="strong" color={text} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.block,
  },
  label: { fontSize: 13, lineHeight: 18 },
});
