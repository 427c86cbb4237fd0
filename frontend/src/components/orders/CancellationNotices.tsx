import type { Uuid } from '@food-delivery/domain';
import { router } from 'expo-router';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppState';
import { useBoardOrder } from '@/hooks/useOrder';
import { useText } from '@/hooks/useText';
import { noticesDismissed, selectNoticeIds } from '@/store/ordersSlice';

type CancellationNoticesProps = { namesStore: boolean };

/** Every store's, whatever the filter, and the latest first. */
export function CancellationNotices({ namesStore }: CancellationNoticesProps) {
  const { notice } = useText().orders;
  const dispatch = useAppDispatch();
  const ids = useAppSelector(selectNoticeIds);
  return (
    <>
      {[...ids].reverse().map((id) => (
        <Notice key={id} id={id} namesStore={namesStore} />
      ))}
      {ids.length > 2 && (
        <Button
          variant="quiet"
          label={notice.dismissAll(ids.length)}
          onPress={() => dispatch(noticesDismissed(ids))}
        />
      )}
    </>
  );
}

type NoticeProps = CancellationNoticesProps & { id: Uuid };

function Notice({ id, namesStore }: NoticeProps) {
  const { notice, by } = useText().orders;
  const dispatch = useAppDispatch();
  const order = useBoardOrder(id);
  if (!order) return null;

  const party = order.cancelled_by ?? 'customer';
  const details = [
    order.accepted_at && notice.stop,
    namesStore && order.store_name,
    order.customer_first_name,
    party === 'system' ? notice.expired : order.cancel_reason,
  ];
  return (
    <Banner
      tone="error"
      icon="circle-x"
      title={notice.title(order.number, by[party])}
      message={details.filter(Boolean).join(' · ')}
      action={{
        label: notice.view,
        onPress: () => router.push(`/vendor/orders/${id}`),
      }}
      onDismiss={() => dispatch(noticesDismissed([id]))}
    />
  );
}
