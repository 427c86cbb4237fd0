import {
  SOLD_OUT_SPANS,
  type Order,
  type SoldOutSpan,
  type Uuid,
} from '@food-delivery/domain';
import { Block } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

export type SoldOut = { itemIds: Uuid[]; until: SoldOutSpan };

type SoldOutChoiceProps = {
  order: Order;
  value: SoldOut;
  onChange: (value: SoldOut) => void;
};

export function SoldOutChoice({ order, value, onChange }: SoldOutChoiceProps) {
  const { decline } = useText().orders;
  const names = new Map(
    order.lines.map((line) => [line.item_id, line.name_snapshot]),
  );
  if (names.size === 0) return null;

  return (
    <Block>
      <Text variant="label">{decline.markSoldOut}</Text>
      <Row wrap role="group" aria-label={decline.markSoldOut}>
        {[...names].map(([id, name]) => {
          const ticked = value.itemIds.includes(id);
          const itemIds = ticked
            ? value.itemIds.filter((other) => other !== id)
            : [...value.itemIds, id];
          return (
            <Chip
              key={id}
              role="checkbox"
              icon={ticked ? 'check' : 'plus'}
              label={name}
              selected={ticked}
              onPress={() => onChange({ ...value, itemIds })}
            />
          );
        })}
      </Row>
      {value.itemIds.length > 0 && (
        <ChoiceChips
          showLabel
          label={decline.soldOutFor}
          options={SOLD_OUT_SPANS.map((span) => ({
            value: span,
            label: decline.spans[span],
          }))}
          value={value.until}
          onChange={(until) => onChange({ ...value, until })}
        />
      )}
    </Block>
  );
}
