import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Remedy } from '@/hooks/useAlertRemedies';
import type { Tone } from '@/styles/tokens';

type CheckRowProps = Remedy & { label: string; tone: Tone; state: string };

export function CheckRow({
  label,
  tone,
  state,
  message,
  action,
}: CheckRowProps) {
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text variant="strong">{label}</Text>
        <Badge tone={tone} label={state} />
      </Row>
      {message ? <Text variant="small">{message}</Text> : null}
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}
