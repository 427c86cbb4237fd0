import { View } from 'react-native';
import { colors } from '@/styles/tokens';
import { ICONS, type IconName } from './icons';

export type { IconName };

type IconProps = { name: IconName; size?: number; color?: string };

/** Decoration only: the word beside it, or its button's label, carries the meaning. */
export function Icon({ name, size = 20, color = colors.heading }: IconProps) {
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} />
    </View>
  );
}
