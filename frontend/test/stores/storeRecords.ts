import type { Availability, Store } from '@food-delivery/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { aStore, happen } from '../support';

/** `utc('01-15 23:00')` is that instant of 2027. */
export const utc = (text: string) =>
  new Date(`2027-${text.replace(' ', 'T')}Z`).toISOString();

export function storeWith(
  availability: Partial<Availability>,
  changes: Partial<Store> = {},
): Store {
  const store = aStore(changes);
  return { ...store, availability: { ...store.availability, ...availability } };
}

export const openUntil = (at: string, changes?: Partial<Store>) =>
  storeWith({ next_close: utc(at), next_open: utc('01-16 16:00') }, changes);

export const notAccepting = (
  reason: 'closed' | 'paused',
  until: string | null,
  changes?: Partial<Store>,
) =>
  storeWith(
    {
      accepting: false,
      reason,
      open: reason === 'paused',
      accepting_at: until && utc(until),
    },
    changes,
  );

export const pausedUntil = (at: string, changes?: Partial<Store>) =>
  notAccepting('paused', at, { pause_until: utc(at), ...changes });

/** Of several matches, the last is the one on top: a sheet's, a dialog's or the footer's. */
export const press = (name: string | RegExp, role = 'button') =>
  happen(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));

export const type = (label: string, text: string) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), text));
