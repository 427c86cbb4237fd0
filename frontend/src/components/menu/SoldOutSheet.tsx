import {
  SOLD_OUT_SPANS,
  type SoldOutSpan,
  type Uuid,
} from '@food-delivery/domain';
import { StyleSheet } from 'react-native';
import { Block } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useServerNow } from '@/hooks/useServerNow';
import { useText } from '@/hooks/useText';
import {
  useSellOutCategoryMutation,
  useSellOutItemMutation,
  useSoldOutEndsQuery,
} from '@/store/queries/menu';
import { colors, space } from '@/styles/tokens';

const SPAN_ICONS: Record<SoldOutSpan, IconName> = {
  hour: 'timer',
  end_of_service: 'moon',
  turned_on: 'ban',
};
const REFRESH_ENDS_MS = 60_000;

export interface SoldOutTarget {
  kind: 'item' | 'category';
  id: Uuid;
  store_id: Uuid;
  name: string;
}

type SoldOutSheetProps = {
  target: SoldOutTarget;
  locked: boolean;
  onClose: () => void;
};

export function SoldOutSheet({ target, locked, onClose }: SoldOutSheetProps) {
  const { kind, id, store_id, name } = target;
  const text = useText().menu.soldOut;
  const time = useIslandTime();
  const now = useServerNow(REFRESH_ENDS_MS);
  const ends = useSoldOutEndsQuery(store_id, {
    pollingInterval: REFRESH_ENDS_MS,
  });
  const [sellOutItem] = useSellOutItemMutation();
  const [sellOutCategory] = useSellOutCategoryMutation();
  const sellOut = useAction(async (until: SoldOutSpan) => {
    const request = { id, store_id, until };
    await (
      kind === 'item' ? sellOutItem(request) : sellOutCategory(request)
    ).unwrap();
    onClose();
  });

  function ending(span: SoldOutSpan): string {
    if (span === 'turned_on') return text.staysOff;
    // A cached answer is about an earlier moment, so only a fresh one is shown.
    const end = ends.isSuccess && !ends.isFetching ? ends.data[span] : null;
    return end ? text.returns(time.when(end, now)) : text.returnsByItself;
  }

  return (
    <Sheet open title={text.title(name)} onClose={onClose}>
      <Text>{kind === 'item' ? text.question : text.categoryQuestion}</Text>
      {SOLD_OUT_SPANS.map((span) => (
        <Touchable
          key={span}
          disabled={locked || sellOut.busy}
          onPress={() => void sellOut.run(span)}
        >
          <Block style={styles.choice}>
            <Icon name={SPAN_ICONS[span]} size={22} color={colors.primary} />
            <Column grow style={styles.words}>
              <Text variant="strong">{text[span]}</Text>
              <Text variant="small">{ending(span)}</Text>
            </Column>
          </Block>
        </Touchable>
      ))}
      <InlineError error={sellOut.error} onRetry={sellOut.retry} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { gap: 0 },
});
