import type { Order } from '@food-delivery/domain';
import { router, usePathname } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { silenceRinging } from '@/store/alerts/actions';
import { orderPath } from '@/store/alerts/notices';
import { selectIsSilenced } from '@/store/alerts/selectors';
import { colors, layout, radius, space } from '@/styles/tokens';

type RingingBarProps = { /** Oldest first. */ orders: Order[] };

/** Says what is ringing, opens the order that has waited longest, and offers a minute's quiet. */
export function RingingBar({ orders }: RingingBarProps) {
  const { bar } = useText().alerts;
  const dispatch = useAppDispatch();
  const here = usePathname();
  const silenced = useAppSelector((state) =>
    orders.every((order) => selectIsSilenced(state, order)),
  );
  const next = orders.find(({ id }) => orderPath(id) !== here) ?? orders[0];
  if (!next) return null;

  const count = bar.waiting(orders.length);
  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={`${count}. ${bar.openNext}`}
        onPress={() => router.navigate(orderPath(next.id))}
        style={styles.opener}
      >
        <Icon
          name={silenced ? 'bell-off' : 'bell-ring'}
          size={24}
          color={colors.white}
        />
        <Column grow style={styles.lines} aria-live="polite">
          <Text variant="section" color={colors.white}>
            {count}
          </Text>
          <Text variant="small" color={colors.drawerActive} numberOfLines={1}>
            {silenced ? bar.silenced : next.store_name}
          </Text>
        </Column>
      </Touchable>
      {!silenced && (
        <Button
          variant="secondary"
          icon="volume-x"
          label={bar.silence}
          onPress={() => dispatch(silenceRinging())}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.header,
    backgroundColor: colors.drawer,
  },
  opener: {
    flex: 1,
    minHeight: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  lines: { gap: 0 },
});
