import type { Island } from '@food-delivery/domain';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useOffline } from '@/hooks/useOffline';
import { usePresencePolling } from '@/hooks/usePresencePolling';
import { useServerNow } from '@/hooks/useServerNow';
import { useText } from '@/hooks/useText';
import { useUnheardStoresQuery } from '@/store/queries/alerts';

/** Leaves the orders below in sight. */
const SHOWN_AT_FIRST = 2;
const MINUTE_MS = 60_000;

type UnheardStoresProps = { island?: Island };

export function UnheardStores({ island }: UnheardStoresProps) {
  const { alerts, common } = useText();
  const { unheard } = alerts;
  const time = useIslandTime();
  const now = useServerNow(MINUTE_MS);
  const offline = useOffline();
  const [expanded, setExpanded] = useState(false);
  const {
    currentData: stores = [],
    error,
    refetch,
  } = useUnheardStoresQuery({ island }, usePresencePolling());

  if (error && !offline)
    return <InlineError error={unheard.failed} onRetry={refetch} />;
  if (stores.length === 0) return null;
  return (
    <Banner tone="waiting" icon="bell-off" title={unheard.title(stores.length)}>
      {(expanded ? stores : stores.slice(0, SHOWN_AT_FIRST)).map((store) => (
        <Row key={store.id}>
          <Column grow gap="xs">
            <Text variant="strong">{store.name}</Text>
            <Text variant="small">
              {common.islands[store.island]} ·{' '}
              {unheard.since(time.when(store.unheard_since, now))}
            </Text>
          </Column>
          <Button
            variant="secondary"
            icon="phone"
            label={unheard.call}
            aria-label={unheard.callStore(store.name)}
            onPress={() => Linking.openURL(`tel:${store.phone}`)}
          />
        </Row>
      ))}
      {stores.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          label={expanded ? unheard.showFewer : unheard.showAll}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </Banner>
  );
}
