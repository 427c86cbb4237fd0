import {
  formatMoney,
  fromCents,
  toCents,
  type Order,
} from '@food-delivery/domain';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { radius, space, tones } from '@/styles/tokens';

type OrderLinesProps = {
  order: Order;
  /** On a card: no prices, and plain lines past this many are only counted. */
  most?: number;
};

export function OrderLines({ order, most }: OrderLinesProps) {
  const { orders: text } = useText();
  const shown = order.lines.filter(
    (line, index) => !most || index < most || line.options,
  );
  const hidden = order.lines.length - shown.length;

  return (
    <Column gap={most ? 'xs' : 'md'}>
      {shown.map((line) => (
        <Row key={line.id} style={styles.line}>
          <Text variant="strong" style={styles.quantity}>
            {line.qty}×
          </Text>
          <Column grow style={styles.words}>
            <Text variant={most ? 'body' : 'strong'}>{line.name_snapshot}</Text>
            {line.options ? (
              <Text
                variant="strong"
                color={tones.waiting.text}
                style={styles.options}
              >
                {line.options}
              </Text>
            ) : null}
          </Column>
          {!most && (
            <Text style={styles.price}>
              {formatMoney(fromCents(toCents(line.unit_price) * line.qty))}
            </Text>
          )}
        </Row>
      ))}
      {hidden > 0 && <Text variant="small">{text.moreLines(hidden)}</Text>}
      {order.lines.length === 0 && <Text variant="small">{text.noLines}</Text>}
    </Column>
  );
}

type CustomerNoteProps = { order: Order };

/** Always shown whole: it may be about an allergy. */
export function CustomerNote({ order }: CustomerNoteProps) {
  const { orders: text } = useText();
  if (!order.note) return null;
  return (
    <Column style={styles.note}>
      <Row gap="xs">
        <Icon name="sticky-note" size={14} color={tones.waiting.text} />
        <Text variant="label" color={tones.waiting.text}>
          {text.note}
        </Text>
      </Row>
      <Text variant="strong">{order.note}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  quantity: { minWidth: 24, flexShrink: 0 },
  price: { flexShrink: 0 },
  words: { gap: 2 },
  options: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: 6,
    fontSize: 14,
    backgroundColor: tones.waiting.fill,
  },
  note: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.entry,
    borderWidth: 1,
    borderColor: `${tones.waiting.text}55`,
    backgroundColor: tones.waiting.fill,
  },
});
