import type { SpecialHours } from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError } from '@/components/ui/InlineError';
import { LoadState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useOffline } from '@/hooks/useOffline';
import type { Calendar } from '@/hooks/useStoreHours';
import { useText } from '@/hooks/useText';
import { colors, layout, space } from '@/styles/tokens';
import { SpecialHoursSheet } from './SpecialHoursSheet';
import { useRangeWords } from './useRangeWords';

type SpecialHoursCardProps = { calendar: Calendar };

export function SpecialHoursCard({ calendar }: SpecialHoursCardProps) {
  const words = useText().hours.special;
  const offline = useOffline();
  const [editing, setEditing] = useState<{ run?: SpecialHours } | null>(null);
  const runs = calendar.data?.special;

  return (
    <Card
      title={words.title}
      action={
        <Button
          variant="secondary"
          icon="plus"
          label={words.add}
          aria-label={words.addTitle}
          disabled={offline || !runs}
          onPress={() => setEditing({})}
        />
      }
    >
      {!runs && <LoadState error={calendar.error} onRetry={calendar.retry} />}
      {runs && !offline && (
        <InlineError error={calendar.error} onRetry={calendar.retry} />
      )}
      {runs?.length === 0 && <Text variant="small">{words.empty}</Text>}
      {runs?.map((run) => (
        <Run
          key={run.date}
          run={run}
          onEdit={() => setEditing({ run })}
          onRemove={() => calendar.remove(run)}
        />
      ))}
      {editing && (
        <SpecialHoursSheet
          calendar={calendar}
          run={editing.run}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}

type RunProps = {
  run: SpecialHours;
  onEdit: () => void;
  onRemove: () => Promise<void>;
};

function Run({ run, onEdit, onRemove }: RunProps) {
  const words = useText().hours.special;
  const time = useIslandTime();
  const wordRanges = useRangeWords();
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const removal = useAction(async () => {
    await onRemove();
    setAsking(false);
  });
  const dates =
    run.date === run.until
      ? time.date(run.date)
      : `${time.date(run.date)} – ${time.date(run.until)}`;

  return (
    <Block style={styles.run}>
      <Touchable onPress={onEdit} style={styles.words}>
        <Text variant="strong">{run.label ?? dates}</Text>
        {run.label ? <Text variant="small">{dates}</Text> : null}
        <Text variant="small" color={colors.body}>
          {wordRanges(run.ranges)}
        </Text>
      </Touchable>
      <IconButton
        icon="trash"
        label={words.remove(run.label ?? dates)}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        open={asking}
        title={words.removeTitle}
        message={words.removeMessage(dates)}
        confirmLabel={words.confirmRemove}
        busy={removal.busy}
        error={removal.error}
        onConfirm={removal.run}
        onCancel={() => setAsking(false)}
      />
    </Block>
  );
}

const styles = StyleSheet.create({
  run: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  words: { flex: 1, minHeight: layout.touch, justifyContent: 'center' },
});
