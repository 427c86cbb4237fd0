import type { Store } from '@food-delivery/domain';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { StoreStatusBadge } from './StoreStatusBadge';

type StoreIdentityProps = { store: Store };

export function StoreIdentity({ store }: StoreIdentityProps) {
  const { common } = useText();
  return (
    <Row gap="md">
      <Photo isPublic url={store.logo_url} label="" icon="store" size={72} />
      <Column grow gap="xs">
        <Text variant="section">{store.name}</Text>
        <Text variant="small">
          {store.category} · {common.islands[store.island]}
        </Text>
        <StoreStatusBadge status={store.status} />
      </Column>
    </Row>
  );
}
