import { formatMoney, type TopVendor } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { useWide } from '@/hooks/useWide';
import { colors, space } from '@/styles/tokens';
import { formatCount } from './figures';
import { RankedRow } from './RankedRow';

type TopVendorsProps = { vendors: TopVendor[] };

/** A table where there is room for its columns, and a ranked list of the same figures on a phone. */
export function TopVendors({ vendors }: TopVendorsProps) {
  const { reports } = useText();
  const Layout = useWide() ? VendorTable : VendorList;
  return (
    <Card title={reports.platform.topVendors}>
      {vendors.length > 0 ? (
        <Layout vendors={vendors} />
      ) : (
        <Text variant="small">{reports.earnings.noSales}</Text>
      )}
    </Card>
  );
}

function VendorList({ vendors }: TopVendorsProps) {
  const { common, reports } = useText();
  const { earnings, platform } = reports;
  return vendors.map((vendor, index) => (
    <RankedRow
      key={vendor.store_id}
      rank={index + 1}
      name={vendor.name}
      amount={vendor.gross}
      detail={[
        `${common.islands[vendor.island]} · ${reports.orderCount(vendor.order_count)}`,
        `${platform.commission} ${formatMoney(vendor.commission)}`,
        `${platform.refunds} ${formatMoney(vendor.refunds)}`,
        `${earnings.net} ${formatMoney(vendor.net)}`,
      ].join('\n')}
    />
  ));
}

function VendorTable({ vendors }: TopVendorsProps) {
  const { common, reports } = useText();
  const { earnings, platform } = reports;
  const headings = [
    earnings.orders,
    earnings.gross,
    platform.commission,
    platform.refunds,
    earnings.net,
  ];

  return (
    <View role="table" aria-label={platform.topVendors}>
      <Row role="row" style={styles.headings}>
        <Text role="columnheader" variant="label" style={styles.vendor}>
          {platform.vendor}
        </Text>
        {headings.map((heading) => (
          <Text
            key={heading}
            role="columnheader"
            variant="label"
            style={styles.figure}
          >
            {heading}
          </Text>
        ))}
      </Row>
      {vendors.map(
        ({
          store_id,
          name,
          island,
          order_count,
          gross,
          commission,
          refunds,
          net,
        }) => (
          <Row key={store_id} role="row" style={styles.row}>
            <Column role="cell" style={styles.vendor}>
              <Text variant="strong">{name}</Text>
              <Text variant="small">{common.islands[island]}</Text>
            </Column>
            {[
              formatCount(order_count),
              ...[gross, commission, refunds, net].map(formatMoney),
            ].map((figure, column) => (
              <Text key={headings[column]} role="cell" style={styles.figure}>
                {figure}
              </Text>
            ))}
          </Row>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: space.sm },
  row: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  vendor: { flex: 2, gap: 0 },
  figure: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
