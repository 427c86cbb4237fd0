import {
  DISPUTE_STATUSES,
  formatMoney,
  type Dispute,
  type DisputeStatus,
} from '@food-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { pagesOf } from '@/hooks/pagesOf';
import { useText } from '@/hooks/useText';
import { useDisputesInfiniteQuery } from '@/store/queries/disputes';
import { colors } from '@/styles/tokens';
import { DisputeSummary } from './DisputeSummary';

export function DisputesScreen() {
  const { disputes, common } = useText();
  const [status, setStatus] = useState<DisputeStatus>('open');
  const query = useDisputesInfiniteQuery({ status });
  return (
    <Screen title={common.navigation.disputes} scroll={false}>
      <ChoiceChips
        scroll
        label={disputes.filter}
        options={DISPUTE_STATUSES.map((value) => ({
          value,
          label: disputes.statuses[value],
        }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        {...pagesOf(query)}
        keyOf={({ id }) => id}
        renderItem={(dispute) => <DisputeRow dispute={dispute} />}
        empty={{
          icon: 'scale',
          title: disputes.empty[status],
          message: disputes.emptyHint,
        }}
      />
    </Screen>
  );
}

type DisputeRowProps = { dispute: Dispute };

function DisputeRow({ dispute }: DisputeRowProps) {
  const { chat } = useText();
  return (
    <Card onPress={() => router.push(`/admin/disputes/${dispute.id}`)}>
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="section">{chat.order(dispute.order_number)}</Text>
          <Text variant="section">{formatMoney(dispute.order_total)}</Text>
        </Row>
        <Text variant="strong" color={colors.muted}>
          {dispute.store_name}
        </Text>
      </Column>
      <DisputeSummary brief dispute={dispute} />
    </Card>
  );
}
