import { storeSentence } from '@/locales/storeSentence';
import { aStore } from '../support';
import { notAccepting, openUntil, pausedUntil, utc } from './storeRecords';

const FRIDAY_1_PM = Date.parse(utc('01-15 18:00'));
const christmas = { special_label: 'Christmas Day' };

it.each([
  [
    'Open until 10:00 PM',
    'Abierto hasta las 10:00 PM',
    openUntil('01-16 03:00'),
  ],
  ['Open until 1:30 AM', 'Abierto hasta la 1:30 AM', openUntil('01-16 06:30')],
  [
    'Open until Sunday 10:00 PM',
    'Abierto hasta el domingo a las 10:00 PM',
    openUntil('01-18 03:00'),
  ],
  ['Open 24 hours', 'Abierto las 24 horas', aStore()],
  ['Open 24 hours', 'Abierto las 24 horas', openUntil('12-25 05:00')],
  [
    'Paused, back at 7:15 PM',
    'En pausa, vuelve a las 7:15 PM',
    pausedUntil('01-16 00:15'),
  ],
  [
    'Paused, back Saturday 11:00 AM',
    'En pausa, vuelve el sábado a las 11:00 AM',
    notAccepting('paused', '01-16 16:00'),
  ],
  [
    'Paused until you reopen',
    'En pausa hasta que reabras',
    notAccepting('paused', null, { paused_indefinitely: true }),
  ],
  [
    'Paused automatically',
    'En pausa automática',
    notAccepting('paused', null, { auto_pause_reason: 'no_device' }),
  ],
  [
    'Paused by an administrator',
    'En pausa por un administrador',
    notAccepting('paused', null, {
      admin_pause_reason: 'Storm',
      paused_indefinitely: true,
    }),
  ],
  [
    'Closed, opens at 6:00 PM',
    'Cerrado, abre a las 6:00 PM',
    notAccepting('closed', '01-15 23:00', christmas),
  ],
  [
    'Closed for Christmas Day, opens Sunday 11:00 AM',
    'Cerrado por Christmas Day, abre el domingo a las 11:00 AM',
    notAccepting('closed', '01-17 16:00', christmas),
  ],
  [
    'Closed, opens Jan 22 11:00 AM',
    'Cerrado, abre el 22 ene. a las 11:00 AM',
    notAccepting('closed', '01-22 16:00'),
  ],
  [
    'Set your hours',
    'Define tu horario',
    notAccepting('closed', null, { has_hours: false }),
  ],
  ['Suspended', 'Suspendida', aStore({ status: 'suspended' })],
  ['Status not confirmed', 'Estado sin confirmar', openUntil('01-15 17:59')],
  ['Status not confirmed', 'Estado sin confirmar', pausedUntil('01-15 17:59')],
])('says "%s"', (english, spanish, store) => {
  expect(storeSentence(store, FRIDAY_1_PM, 'en')).toBe(english);
  expect(storeSentence(store, FRIDAY_1_PM, 'es')).toBe(spanish);
});
