import type { Store } from '@food-delivery/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { StoreStatusBadge } from './StoreStatusBadge';

type StoreIdentityProps = { store: Store; children?: ReactNode };

export function StoreIdentity({ store, children }: StoreIdentityProps) {
  const { common } = useText();
  return (
    <Row gap="md" style={styles.identity}>
      <Photo isPublic url={store.logo_url} label="" icon="store" size={56} />
      <Column grow gap="xs">
        <Text variant="section">{store.name}</Text>
        <Row wrap>
          <StoreStatusBadge status={store.status} />
          <Text variant="small">
            {store.category} · {common.islands[store.island]}
          </Text>
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'flex-start' } });
