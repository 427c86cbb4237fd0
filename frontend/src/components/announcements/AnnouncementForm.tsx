import {
  AUDIENCES,
  LIMITS,
  parseAnnouncementBody,
  parseAnnouncementTitle,
  parseClockTime,
} from '@food-delivery/domain';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { InlineError } from '@/components/ui/InlineError';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncementForm } from '@/hooks/useAnnouncementForm';
import { useOffline } from '@/hooks/useOffline';
import { useText } from '@/hooks/useText';

export function AnnouncementForm() {
  const { announcements } = useText();
  const offline = useOffline();
  const { form, save, today } = useAnnouncementForm(showToast);
  const { control, setValue } = form;
  const { title, body, audience, later } = form.watch();

  return (
    <Card title={announcements.compose}>
      <TextField
        control={control}
        name="title"
        label={announcements.titleField}
        parser={parseAnnouncementTitle}
        counter={LIMITS.announcementTitle}
      />
      <TextField
        multiline
        control={control}
        name="body"
        label={announcements.bodyField}
        parser={parseAnnouncementBody}
        counter={LIMITS.announcementBody}
      />
      <ChoiceChips
        showLabel
        label={announcements.audience}
        options={AUDIENCES.map((value) => ({
          value,
          label: announcements.audiences[value],
        }))}
        value={audience}
        onChange={(value) => setValue('audience', value)}
      />
      <ChoiceChips
        showLabel
        label={announcements.when}
        options={[
          { value: false, label: announcements.now },
          { value: true, label: announcements.later },
        ]}
        value={later}
        onChange={(value) => setValue('later', value)}
      />
      {later && (
        <Row wrap gap="md" style={styles.when}>
          <Column style={styles.half}>
            <DateField
              control={control}
              name="date"
              label={announcements.date}
              min={today}
            />
          </Column>
          <Column style={styles.half}>
            <TextField
              control={control}
              name="send_at"
              label={announcements.time}
              hint={announcements.timeHint}
              placeholder="9:30 AM"
              parser={parseClockTime}
            />
          </Column>
        </Row>
      )}
      <InlineError error={save.error} onRetry={save.submit} />
      <Button
        icon={later ? 'calendar' : 'send'}
        label={later ? announcements.schedule : announcements.sendNow}
        busy={save.busy}
        disabled={offline}
        onPress={save.submit}
      />
      <DiscardGuard when={title.trim() !== '' || body.trim() !== ''} />
    </Card>
  );
}

const styles = StyleSheet.create({
  when: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 180 },
});
