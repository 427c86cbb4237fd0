import type { Instant, Store } from '@food-delivery/domain';
import { dictionaries, type Language } from '.';
import { addDays, islandDateOf, islandMoment, islandTime } from './islandTime';

/** How long the server may take to announce a change that was due. */
const ANNOUNCEMENT_GRACE_MS = 5000;
/** A closing time this near needs no day, even after midnight. */
const SAME_NIGHT_MS = 20 * 60 * 60 * 1000;
/** A round-the-clock store's next holiday is no news until it is this near. */
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export type StoreState =
  | 'pending'
  | 'rejected'
  | 'suspended'
  | 'unconfirmed'
  | 'byAdmin'
  | 'automatic'
  | 'untilReopened'
  | 'paused'
  | 'open'
  | 'noHours'
  | 'closed';

/** The app never works hours out itself, so an answer that has run out (offline, say) is `unconfirmed`. */
export function storeState(store: Store, now: number): StoreState {
  const { accepting, reason, accepting_at, next_close } = store.availability;
  if (store.status !== 'approved') return store.status;
  if (store.admin_pause_reason) return 'byAdmin';
  if (store.auto_pause_reason) return 'automatic';
  if (store.paused_indefinitely) return 'untilReopened';

  const changesAt = accepting ? next_close : accepting_at;
  if (changesAt && now > Date.parse(changesAt) + ANNOUNCEMENT_GRACE_MS)
    return 'unconfirmed';
  if (accepting) return 'open';
  if (reason === 'paused') return 'paused';
  return store.has_hours || accepting_at ? 'closed' : 'noHours';
}

/** The time of an instant, and its day unless that is today. */
function timeAndDay(
  instant: Instant,
  now: number,
  language: Language,
): [time: string, day?: string] {
  const format = islandTime(language);
  const time = format.time(instant);
  const [date, today] = [islandDateOf(instant), islandDateOf(now)];
  if (date === today) return [time];
  return [
    time,
    date < addDays(today, 7)
      ? format.weekday(islandMoment(instant).day())
      : format.shortDate(instant),
  ];
}

/** Whether the store is taking orders, why not, and when that changes. */
export function storeSentence(
  store: Store,
  now: number,
  language: Language,
): string {
  const words = dictionaries[language].hours.sentence;
  const { accepting_at, next_close } = store.availability;
  const resumes = accepting_at && timeAndDay(accepting_at, now, language);
  const state = storeState(store, now);

  switch (state) {
    case 'open': {
      if (!next_close || Date.parse(next_close) - now > WEEK_MS)
        return words.alwaysOpen;
      const [time, day] = timeAndDay(next_close, now, language);
      return words.openUntil(
        time,
        Date.parse(next_close) - now < SAME_NIGHT_MS ? undefined : day,
      );
    }
    case 'paused':
      return resumes
        ? `${words.paused}, ${words.back(...resumes)}`
        : words.paused;
    case 'closed': {
      // On a date whose special hours have yet to open, the label is not why the store is closed.
      const opensToday = resumes && resumes[1] === undefined;
      const closed =
        store.special_label && !opensToday
          ? words.closedFor(store.special_label)
          : words.closed;
      return resumes ? `${closed}, ${words.opens(...resumes)}` : closed;
    }
    default:
      return words[state];
  }
}
