import type { Uuid } from '@food-delivery/domain';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useText } from '@/hooks/useText';

type DisputedOrderProps = { orderId: Uuid };

export function DisputedOrder({ orderId }: DisputedOrderProps) {
  const { chat } = useText();
  return (
    <Card>
      <Button
        variant="secondary"
        icon="receipt"
        label={chat.viewOrder}
        onPress={() => router.push(`/admin/orders/${orderId}`)}
      />
    </Card>
  );
}
