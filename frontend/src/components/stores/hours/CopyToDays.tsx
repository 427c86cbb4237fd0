import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Stack';
import { useIslandTime } from '@/hooks/useIslandTime';
import { useText } from '@/hooks/useText';
import { capitalised } from './capitalised';

type CopyToDaysProps = {
  /** The weekdays that can be chosen. */
  others: number[];
  disabled: boolean;
  onCopy: (weekdays: number[]) => void;
};

export function CopyToDays({ others, disabled, onCopy }: CopyToDaysProps) {
  const { common, hours } = useText();
  const words = hours.week;
  const time = useIslandTime();
  const [chosen, setChosen] = useState<number[] | null>(null);

  if (!chosen) {
    return (
      <Button
        variant="secondary"
        icon="copy"
        label={words.copy}
        disabled={disabled}
        onPress={() => setChosen([])}
      />
    );
  }
  const all = chosen.length === others.length;
  return (
    <>
      <FieldFrame label={words.copyTo}>
        <Row wrap role="group" aria-label={words.copyTo}>
          <Chip
            role="checkbox"
            label={words.everyDay}
            selected={all}
            onPress={() => setChosen(all ? [] : others)}
          />
          {others.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={capitalised(time.weekday(weekday).slice(0, 3))}
              selected={chosen.includes(weekday)}
              onPress={() =>
                setChosen(
                  chosen.includes(weekday)
                    ? chosen.filter((own) => own !== weekday)
                    : [...chosen, weekday],
                )
              }
            />
          ))}
        </Row>
      </FieldFrame>
      <Row>
        <Button
          grow
          variant="secondary"
          label={common.cancel}
          onPress={() => setChosen(null)}
        />
        <Button
          grow
          label={words.confirmCopy}
          disabled={disabled || chosen.length === 0}
          onPress={() => onCopy(chosen)}
        />
      </Row>
    </>
  );
}
