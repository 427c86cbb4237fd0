import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useText } from '@/hooks/useText';
import { useRestoreCategoryMutation } from '@/store/queries/menu';
import { colors, radius, space } from '@/styles/tokens';
import type { CategoryRow } from './menuRows';
import type { SoldOutTarget } from './SoldOutSheet';

type CategoryHeadingProps = {
  row: CategoryRow;
  locked: boolean;
  onSellOut: (target: SoldOutTarget) => void;
};

/** The top of a category's card; its items' rows continue the card below it. */
export function CategoryHeading({
  row,
  locked,
  onSellOut,
}: CategoryHeadingProps) {
  const { category, itemCount, anyAvailable, soldOutTogether } = row;
  const text = useText().menu;
  const [restoreCategory] = useRestoreCategoryMutation();
  const restore = useAction(() => restoreCategory(category.id).unwrap());

  return (
    <Column gap="sm" style={[styles.heading, itemCount === 0 && styles.alone]}>
      <Row wrap style={styles.line}>
        <Column style={styles.words}>
          <Text variant="section" role="heading" aria-level={2}>
            {category.name}
          </Text>
          <Text variant="small">{text.itemCount(itemCount)}</Text>
        </Column>
        {anyAvailable && (
          <Button
            variant="secondary"
            label={text.soldOut.category}
            aria-label={text.soldOut.categoryLabel(category.name)}
            disabled={locked}
            onPress={() => onSellOut({ ...category, kind: 'category' })}
          />
        )}
        {soldOutTogether && (
          <Button
            variant="secondary"
            icon="rotate-ccw"
            label={text.soldOut.restore}
            aria-label={text.soldOut.restoreLabel(category.name)}
            disabled={locked}
            busy={restore.busy}
            onPress={restore.run}
          />
        )}
      </Row>
      <InlineError error={restore.error} onRetry={restore.retry} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    marginTop: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  alone: { borderRadius: radius.card },
  line: { justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 0 },
});
