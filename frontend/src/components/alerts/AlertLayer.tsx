import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppState';
import { useNoticesElsewhere } from '@/hooks/useNotificationRouting';
import { useText } from '@/hooks/useText';
import type { Notice } from '@/services/alerts/types';
import { startTakingOrders } from '@/store/alerts/actions';
import {
  selectMayGetOrders,
  selectOrdersToAnswer,
} from '@/store/alerts/selectors';
import { colors, space } from '@/styles/tokens';
import { RingingBar } from './RingingBar';

/** An insistent notice has the bar instead, which stays. */
function toastNotice({ title, insistent }: Notice): void {
  if (!insistent) showToast(title);
}

/** Sits at the foot of every vendor screen, in flow, so that it never covers a button. */
export function AlertLayer() {
  const { bar } = useText().alerts;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const waiting = useAppSelector(selectOrdersToAnswer);
  const needsStart = useAppSelector(
    (state) => !state.alerts.soundUnlocked && selectMayGetOrders(state),
  );
  useNoticesElsewhere(toastNotice);

  if (!needsStart && waiting.length === 0) return null;
  return (
    <Column
      style={[
        styles.foot,
        {
          paddingBottom: space.sm + insets.bottom,
          paddingLeft: space.md + insets.left,
          paddingRight: space.md + insets.right,
        },
      ]}
    >
      {needsStart ? (
        <Banner
          tone="waiting"
          icon="volume-x"
          title={waiting.length > 0 ? bar.waiting(waiting.length) : undefined}
          message={bar.soundOff}
          action={{
            label: bar.start,
            onPress: () => dispatch(startTakingOrders()),
          }}
        />
      ) : (
        <RingingBar orders={waiting} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  foot: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.page,
  },
});
