import type { ClientEvents, Uuid } from '@food-delivery/domain';
import { BooleanField, UuidField } from '../../input/fields';

type Heartbeat = ClientEvents['heartbeat'];
type OrderAlerted = ClientEvents['order.alerted'];

export class HeartbeatDto implements Heartbeat {
  @BooleanField()
  can_alert!: boolean;
}

export class OrderAlertedDto implements OrderAlerted {
  @UuidField()
  order_id!: Uuid;
}
