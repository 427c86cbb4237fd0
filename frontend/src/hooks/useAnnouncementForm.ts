import {
  LIMITS,
  parseAnnouncementBody,
  parseAnnouncementTitle,
  parseClockTime,
  type Audience,
  type IslandDate,
  type NewAnnouncement,
} from '@food-delivery/domain';
import { useForm } from 'react-hook-form';
import { islandDateOf, islandInstant } from '@/locales/islandTime';
import { createAnnouncement } from '@/services/announcementService';
import { toFailure } from '@/services/failure';
import { refetchAnnouncements } from '@/store/queries/announcements';
import { useAppDispatch } from './useAppState';
import { useIslandTime } from './useIslandTime';
import { useFromServerNow } from './useServerNow';
import { clean, useSubmit } from './useSubmit';
import { useText } from './useText';

type Values = {
  title: string;
  body: string;
  audience: Audience;
  later: boolean;
  date: IslandDate;
  /** The time of day, as typed. */
  send_at: string;
};

function toRequest({
  title,
  body,
  audience,
  later,
  date,
  send_at,
}: Values): NewAnnouncement {
  return {
    title: clean(parseAnnouncementTitle, title),
    body: clean(parseAnnouncementBody, body),
    audience,
    send_at: later
      ? islandInstant(date, clean(parseClockTime, send_at))
      : undefined,
  };
}

export function useAnnouncementForm(confirm: (sentence: string) => void) {
  const { announcements } = useText();
  const time = useIslandTime();
  const dispatch = useAppDispatch();
  const today = useFromServerNow(islandDateOf);
  const blank: Values = {
    title: '',
    body: '',
    audience: 'vendors',
    later: false,
    date: today,
    send_at: '',
  };
  const form = useForm({ defaultValues: blank });

  const save = useSubmit(form, async (values) => {
    const request = toRequest(values);
    try {
      await createAnnouncement(request);
    } catch (thrown) {
      // The server's clock decides what is too soon; this words its refusal in the reader's language.
      if (toFailure(thrown).code !== 'send_at_too_soon') throw thrown;
      const message = announcements.tooSoon(LIMITS.announcementLeadMinutes);
      return form.setError('send_at', { message }, { shouldFocus: true });
    }
    form.reset(blank);
    dispatch(refetchAnnouncements());
    confirm(
      request.send_at
        ? announcements.scheduledFor(time.dateTime(request.send_at))
        : announcements.goingOut,
    );
  });

  return { form, save, today };
}
