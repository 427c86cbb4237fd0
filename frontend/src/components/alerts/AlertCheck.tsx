import type { Store } from '@food-delivery/domain';
import { Card } from '@/components/ui/Card';
import { useText } from '@/hooks/useText';
import { AutoPause } from './AutoPause';
import { OtherDevices } from './OtherDevices';
import { TestAlert } from './TestAlert';
import { ThisDevice } from './ThisDevice';

type AlertCheckProps = { store: Store };

export function AlertCheck({ store }: AlertCheckProps) {
  return (
    <>
      <Card title={useText().alerts.check.title}>
        <ThisDevice />
        <OtherDevices />
        <TestAlert />
      </Card>
      <AutoPause key={store.id} store={store} />
    </>
  );
}
